import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const CONFIG_SCRIPT = path.join(
  PROJECT_ROOT,
  'node_modules/expo-constants/scripts/getAppConfig.js',
);
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fennlo-config-'));

/** Runs the step of an Xcode or Gradle build that evaluates app.config.ts. */
function runConfigStep(mode, apiUrl) {
  execFileSync('node', [CONFIG_SCRIPT, PROJECT_ROOT, outputDirectory, 'android', 'false', mode], {
    env: { ...process.env, NODE_ENV: undefined, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'pipe',
  });
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.each(['', 'http://audio.example.com', 'https:audio.example.com', 'https://audio.example.com '])(
  'fails a release build whose API address is "%s"',
  (apiUrl) => {
    expect(() => runConfigStep('production', apiUrl)).toThrow(
      `needs EXPO_PUBLIC_API_URL to be an https:// address, but it is "${apiUrl}"`,
    );
  },
);

it('passes a release build with an HTTPS address', () => {
  expect(() => runConfigStep('production', 'https://audio.example.com')).not.toThrow();
});

it('passes a development build without an address', () => {
  expect(() => runConfigStep('development', '')).not.toThrow();
});
