import { createHarmonics, type Note, renderNotes } from './instruments';
import { normalizeLevel } from './loudness';
import { mixLayers, renderNoise, renderTone, type Signal } from './synthesis';

function renderThrow(): Signal {
  return renderNoise({
    duration: 0.26,
    attack: 0.09,
    decay: 0.2,
    getCenterFrequency: (time) => 500 + 4500 * time,
    seed: 1,
  });
}

function renderBounce(): Signal {
  return renderTone({
    duration: 0.2,
    attack: 0.005,
    decay: 0.05,
    getFrequency: (time) => 200 + 180 * Math.exp(-time / 0.025),
    overtones: createHarmonics([0.5, 0.25]),
  });
}

function renderScore(notes: Note[]): Signal {
  return normalizeLevel(renderNotes('marimba', notes, 0.07), -28);
}

/** A descending phrase that rests on the tonic chord. */
function renderEnding(): Signal {
  return mixLayers([
    { signal: renderNotes('celesta', ['A5', 'G5', 'E5', 'D5'], 0.2) },
    { signal: renderNotes('celesta', ['E4', 'G4', 'C5'], 0.04), start: 0.86, gain: 0.7 },
  ]);
}

/** Returns each sound by its file name. Successive scores climb the scale. */
export function renderGameSounds(): Record<string, Signal> {
  return {
    throw: normalizeLevel(renderThrow(), -36),
    bounce: normalizeLevel(renderBounce(), -33),
    'score-1': renderScore(['G4', 'C5']),
    'score-2': renderScore(['A4', 'D5']),
    'score-3': renderScore(['C5', 'E5']),
    'score-4': renderScore(['D5', 'G5']),
    'score-5': renderScore(['G5', 'C6']),
    bonus: normalizeLevel(renderNotes('celesta', ['E5', 'G5', 'C6', 'E6', 'G6'], 0.055), -28),
    ending: normalizeLevel(renderEnding(), -30),
  };
}
