import Chance from 'chance';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

export const SAMPLE_RATE = 22_050;

/** Mono samples at SAMPLE_RATE. Times in this directory are in seconds and frequencies in hertz. */
export type Signal = number[];

type Envelope = {
  duration: number;
  attack: number;
  /** The time in which the amplitude falls to 1/e. */
  decay: number;
};

export type Overtone = { ratio: number; gain: number };

type Tone = Envelope & { getFrequency: (time: number) => number; overtones: Overtone[] };

type Noise = Envelope & { getCenterFrequency: (time: number) => number; seed: number };

export type Layer = { signal: Signal; start?: number; gain?: number };

/** The final fraction of each signal fades to zero, since a truncated waveform clicks. */
const RELEASE_FRACTION = 0.35;
const NOISE_FILTER_Q = 1.4;

function easeRamp(fraction: number): number {
  return Math.sin((Math.PI / 2) * Math.min(fraction, 1)) ** 2;
}

function getAmplitude(time: number, { duration, attack, decay }: Envelope): number {
  const release = easeRamp((duration - time) / (duration * RELEASE_FRACTION));
  return easeRamp(time / attack) * Math.exp(-time / decay) * release;
}

export function countSamples(duration: number): number {
  return Math.round(duration * SAMPLE_RATE);
}

/** Adds sine waves. Higher overtones decay sooner, as those of a struck object do. */
export function renderTone({ getFrequency, overtones, ...envelope }: Tone): Signal {
  let phase = 0;
  return times(countSamples(envelope.duration), (index) => {
    const time = index / SAMPLE_RATE;
    phase += (2 * Math.PI * getFrequency(time)) / SAMPLE_RATE;
    return sumBy([{ ratio: 1, gain: 1 }, ...overtones], ({ ratio, gain }) => {
      const decay = envelope.decay / Math.sqrt(ratio);
      return gain * getAmplitude(time, { ...envelope, decay }) * Math.sin(ratio * phase);
    });
  });
}

/** Applies a biquad band-pass filter whose center frequency may change over time. */
function filterBand(input: Signal, getCenterFrequency: Noise['getCenterFrequency']): Signal {
  const output: Signal = [0, 0];
  for (let index = 2; index < input.length; index += 1) {
    const omega = (2 * Math.PI * getCenterFrequency(index / SAMPLE_RATE)) / SAMPLE_RATE;
    const alpha = Math.sin(omega) / (2 * NOISE_FILTER_Q);
    const feedforward = alpha * (input[index] - input[index - 2]);
    const feedback = 2 * Math.cos(omega) * output[index - 1] - (1 - alpha) * output[index - 2];
    output.push((feedforward + feedback) / (1 + alpha));
  }
  return output;
}

export function renderNoise({ getCenterFrequency, seed, ...envelope }: Noise): Signal {
  const chance = new Chance(seed);
  const whiteNoise = times(countSamples(envelope.duration), () => chance.normal());
  // One pass leaves enough treble to hiss.
  const bandNoise = filterBand(filterBand(whiteNoise, getCenterFrequency), getCenterFrequency);
  return bandNoise.map((sample, index) => sample * getAmplitude(index / SAMPLE_RATE, envelope));
}

export function mixLayers(layers: Layer[]): Signal {
  const endIndexes = layers.map(({ signal, start = 0 }) => countSamples(start) + signal.length);
  const output: Signal = Array(Math.max(...endIndexes)).fill(0);
  for (const { signal, start = 0, gain = 1 } of layers) {
    const offset = countSamples(start);
    signal.forEach((sample, index) => (output[offset + index] += gain * sample));
  }
  return output;
}
