/** Synthesizes the bundled sounds into assets/sounds. Every run writes the same bytes. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { renderFeedbackSounds } from './sounds/feedback-sounds';
import { renderGameSounds } from './sounds/game-sounds';
import { SAMPLE_RATE, type Signal } from './sounds/synthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const MAX_INT16 = 32_767;

function encodeWav(signal: Signal): Uint8Array {
  const samples = signal.map((sample) => Math.round(sample * MAX_INT16));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', samples);
  return waveFile.toBuffer();
}

for (const [name, signal] of Object.entries({ ...renderFeedbackSounds(), ...renderGameSounds() })) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(signal));
}
