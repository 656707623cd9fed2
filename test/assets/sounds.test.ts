import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { WaveFile } from 'wavefile';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SPEECH_LEVEL_DBFS = -26;
const FULL_SCALE = 32_768;

function getLevelDbfs(samples) {
  return 10 * Math.log10(meanBy(samples, (sample) => (sample / FULL_SCALE) ** 2));
}

describe.each(readdirSync(SOUND_DIRECTORY))('%s', (fileName) => {
  const waveFile = new WaveFile(readFileSync(path.join(SOUND_DIRECTORY, fileName)));
  const samples = waveFile.getSamples();
  const countSamples = (durationMs) => Math.round((waveFile.fmt.sampleRate * durationMs) / 1000);

  function getLoudestLevelDbfs() {
    const windowSize = countSamples(200);
    const startIndexes = range(0, samples.length - windowSize + 1, countSamples(10));
    return Math.max(
      ...startIndexes.map((start) => getLevelDbfs(samples.slice(start, start + windowSize))),
    );
  }

  it('is no louder than the speech in any 200 ms', () => {
    expect(getLoudestLevelDbfs()).toBeLessThanOrEqual(SPEECH_LEVEL_DBFS);
  });

  it('is within 12 dB of the speech', () => {
    expect(getLoudestLevelDbfs()).toBeGreaterThan(SPEECH_LEVEL_DBFS - 12);
  });

  it('starts without a click', () => {
    expect(getLevelDbfs(samples.slice(0, countSamples(0.5)))).toBeLessThan(-50);
  });

  it('ends without a click', () => {
    expect(getLevelDbfs(samples.slice(-countSamples(2)))).toBeLessThan(-70);
  });
});
