import Chance from 'chance';
import times from 'lodash/times';

import { createHarmonics, renderNotes } from './instruments';
import { normalizeLevel } from './loudness';
import { mixLayers, renderNoise, renderTone, type Signal } from './synthesis';

const CLAP_COUNT = 44;
const APPLAUSE_DURATION = 0.9;

function renderApplause(): Signal {
  const chance = new Chance(1);
  const claps = times(CLAP_COUNT, (index) => {
    const progress = (index + chance.floating({ min: 0, max: 1 })) / CLAP_COUNT;
    const centerFrequency = chance.integer({ min: 900, max: 2200 });
    const signal = renderNoise({
      duration: 0.08,
      attack: 0.003,
      decay: 0.016,
      getCenterFrequency: () => centerFrequency,
      seed: index,
    });
    return { signal, start: progress * APPLAUSE_DURATION, gain: Math.sin(Math.PI * progress) };
  });
  return mixLayers(claps);
}

/** A rising fanfare over applause. */
function renderCheer(): Signal {
  return mixLayers([
    { signal: renderNotes('horn', ['G4', 'C5', 'E5'], 0.09), gain: 0.7 },
    { signal: renderNotes('horn', ['E5', 'G5', 'C6']), start: 0.3, gain: 0.7 },
    { signal: renderApplause(), start: 0.02, gain: 1.8 },
  ]);
}

function renderBuzz(): Signal {
  // A phone's speaker drops the fundamental, so the harmonics carry the sound.
  const signal = renderTone({
    duration: 0.17,
    attack: 0.02,
    decay: 1,
    getFrequency: () => 165,
    overtones: createHarmonics([0.6, 0.7, 0.35, 0.4, 0.18, 0.18, 0.07, 0.05]),
  });
  return mixLayers([{ signal }, { signal, start: 0.21, gain: 0.85 }]);
}

/** A spring: the pitch rises while its vibrato decays. */
function renderBoing(): Signal {
  return renderTone({
    duration: 0.6,
    attack: 0.01,
    decay: 0.3,
    getFrequency: (time) => {
      const vibrato = 0.22 * Math.exp(-time / 0.3) * Math.sin(2 * Math.PI * 13 * time);
      return (340 - 170 * Math.exp(-time / 0.09)) * (1 + vibrato);
    },
    overtones: createHarmonics([0.6, 0.35, 0.15]),
  });
}

/** Returns each sound by its file name. The sounds for a miss are the quieter ones. */
export function renderFeedbackSounds(): Record<string, Signal> {
  return {
    chime: normalizeLevel(renderNotes('celesta', ['G5', 'C6', 'E6'], 0.09), -27),
    bell: normalizeLevel(renderNotes('handbell', ['A5']), -27),
    cheer: normalizeLevel(renderCheer(), -27),
    buzz: normalizeLevel(renderBuzz(), -30),
    boing: normalizeLevel(renderBoing(), -29),
    'soft-tone': normalizeLevel(renderNotes('flute', ['C5', 'A4'], 0.18), -30),
  };
}
