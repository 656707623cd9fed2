import { mixLayers, type Overtone, renderTone, type Signal } from './synthesis';

/** The C major pentatonic scale, whose notes are consonant however the sounds overlap. */
const NOTE_FREQUENCIES = {
  E4: 329.63,
  G4: 392,
  A4: 440,
  C5: 523.25,
  D5: 587.33,
  E5: 659.26,
  G5: 783.99,
  A5: 880,
  C6: 1046.5,
  E6: 1318.51,
  G6: 1567.98,
};

export type Note = keyof typeof NOTE_FREQUENCIES;

type Instrument = { attack: number; decay: number; overtones: Overtone[] };

/** Returns overtones at 2, 3, 4... times the fundamental frequency. */
export function createHarmonics(gains: number[]): Overtone[] {
  return gains.map((gain, index) => ({ ratio: index + 2, gain }));
}

const INSTRUMENTS = {
  celesta: { attack: 0.006, decay: 0.2, overtones: createHarmonics([0.2, 0.05, 0.04]) },
  marimba: { attack: 0.005, decay: 0.1, overtones: [{ ratio: 4, gain: 0.18 }] },
  flute: { attack: 0.05, decay: 0.14, overtones: createHarmonics([0.25, 0.08]) },
  horn: { attack: 0.02, decay: 0.14, overtones: createHarmonics([0.5, 0.3, 0.12, 0.05]) },
  handbell: {
    attack: 0.005,
    decay: 0.32,
    overtones: [
      // A slightly detuned copy of the fundamental beats against it, as in a cast bell.
      { ratio: 1.005, gain: 0.25 },
      { ratio: 2, gain: 0.4 },
      { ratio: 3.01, gain: 0.25 },
      { ratio: 4.2, gain: 0.12 },
      { ratio: 5.43, gain: 0.06 },
    ],
  },
} satisfies Record<string, Instrument>;

/** A note lasts this many decay times, after which it is 26 dB down. */
const DECAYS_PER_NOTE = 3;

/** Starts one of `notes` every `interval` seconds. An interval of 0 makes a chord. */
export function renderNotes(
  instrumentName: keyof typeof INSTRUMENTS,
  notes: Note[],
  interval = 0,
): Signal {
  const instrument = INSTRUMENTS[instrumentName];
  const duration = DECAYS_PER_NOTE * instrument.decay;
  return mixLayers(
    notes.map((note, index) => ({
      start: index * interval,
      signal: renderTone({ ...instrument, duration, getFrequency: () => NOTE_FREQUENCIES[note] }),
    })),
  );
}
