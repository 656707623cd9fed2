import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import waitOn from 'wait-on';

import { getLevelExercises, getLevels } from '@/data/catalog';

const API_PORT = '8100';
const APP_PORT = '8181';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Kept between runs, so that only the first run synthesizes speech. */
const OUTPUT_DIRECTORY = path.resolve('.cache/e2e');
const WEB_DIRECTORY = path.resolve('dev/dist');

const SERVER_ENVIRONMENT = {
  ...process.env,
  DATABASE_URL: `sqlite:///${OUTPUT_DIRECTORY}/fennlo.sqlite`,
  CATALOG_DIRECTORY: `${OUTPUT_DIRECTORY}/catalog`,
  CONTENT_DIRECTORY: `${OUTPUT_DIRECTORY}/content`,
};

/** The tests play Basic and Temporal level 8, so the other levels need no clips. */
function writeCatalogSubset() {
  const exercises = [
    ...getLevels('basic').flatMap(({ level }) => getLevelExercises('basic', level)),
    ...getLevelExercises('temporal', 8),
  ];
  mkdirSync(SERVER_ENVIRONMENT.CATALOG_DIRECTORY, { recursive: true });
  writeFileSync(
    `${SERVER_ENVIRONMENT.CATALOG_DIRECTORY}/subset.json`,
    JSON.stringify({ exercises }),
  );
}

function runFlask(...args: string[]) {
  execFileSync('poetry', ['-C', 'server', 'run', 'flask', ...args], { env: SERVER_ENVIRONMENT });
}

function startPythonServer(...args: string[]) {
  return spawn('poetry', ['-C', 'server', 'run', ...args], {
    env: SERVER_ENVIRONMENT,
    stdio: 'ignore',
  });
}

function exportWebApp() {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: API_URL,
  };
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], { env, cwd: 'dev' });
}

/** Throws EADDRINUSE. Otherwise the tests would run against whichever server already has `port`. */
async function requireFreePort(port: string) {
  const server = createServer().listen(Number(port), '127.0.0.1');
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/** Serves a production build of the dev entry and the real API. Returns a function that stops both. */
export async function startServers() {
  writeCatalogSubset();
  runFlask('db', 'upgrade');
  runFlask('content', 'build');
  exportWebApp();

  await Promise.all([API_PORT, APP_PORT].map(requireFreePort));
  const servers = [
    startPythonServer('flask', 'run', '--port', API_PORT),
    startPythonServer(
      'python',
      '-m',
      'http.server',
      APP_PORT,
      '--bind',
      '127.0.0.1',
      '--directory',
      WEB_DIRECTORY,
    ),
  ];
  const stopServers = () => servers.forEach((server) => server.kill());
  process.once('exit', stopServers);
  await waitOn({ resources: [`${API_URL}/health`, APP_URL], timeout: 60_000, proxy: false });
  return stopServers;
}
