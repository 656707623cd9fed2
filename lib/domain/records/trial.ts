export const TRIAL_RESULTS = ['correct', 'incorrect', 'skipped'] as const;
export const ERROR_KINDS = [
  'wrongOrder',
  'missedStep',
  'extraStep',
  'otherBranch',
  'wrongPicture',
] as const;
export const PICTURE_ATTRIBUTES = [
  'noun',
  'color',
  'size',
  'action',
  'spatialRelation',
  'count',
  'position',
] as const;

export type TrialResult = (typeof TRIAL_RESULTS)[number];
export type ErrorKind = (typeof ERROR_KINDS)[number];
export type PictureAttribute = (typeof PICTURE_ATTRIBUTES)[number];

export type ErrorClassification = {
  kind: ErrorKind;
  /** For `wrongPicture`, how the tapped pictures differed from the expected ones. Otherwise empty. */
  attributes: PictureAttribute[];
};

/** A trial copies what reports need from the catalog, so that a catalog update rewrites no report. */
export type Trial = {
  id: string;
  sessionId: string;
  studentId: string;
  exerciseId: string;
  /** The exercise's level, which varies within a placement session. */
  level: number;
  text: string;
  concepts: string[];
  taps: string[];
  tappedLabels: string[];
  result: TrialResult;
  scoredBy: 'auto' | 'manual';
  /** Null unless the result is incorrect and the taps show why. */
  errorClassification: ErrorClassification | null;
  replays: number;
  highlighted: boolean;
  textShown: boolean;
  /** Set when spoken directions were on, but the operator read this one because its clip could not play. */
  readAloud?: true;
  noiseLevel: number;
  /** True when adaptive noise, not the slider, set `noiseLevel`. */
  adaptiveNoise: boolean;
  responseDelaySeconds: number;
  answeredAt: string;
};
