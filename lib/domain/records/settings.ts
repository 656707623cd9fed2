export const CORRECT_SOUNDS = ['chime', 'bell', 'cheer', 'silent'] as const;
export const INCORRECT_SOUNDS = ['buzz', 'boing', 'softTone', 'silent'] as const;
export const NOISE_TYPES = ['classroom', 'cafeteria', 'white', 'traffic'] as const;
export const REWARD_GAME_CHOICES = ['basketball', 'catch', 'alternate'] as const;
export const TRIAL_COUNT_SCOPES = ['total', 'eachStudent'] as const;

export type CorrectSound = (typeof CORRECT_SOUNDS)[number];
export type IncorrectSound = (typeof INCORRECT_SOUNDS)[number];
export type NoiseType = (typeof NOISE_TYPES)[number];
export type RewardGameChoice = (typeof REWARD_GAME_CHOICES)[number];
export type RewardGameId = Exclude<RewardGameChoice, 'alternate'>;
export type TrialCountScope = (typeof TRIAL_COUNT_SCOPES)[number];

export const REWARD_INTERVAL_RANGE = { min: 3, max: 10 } as const;
export const DEFAULT_REWARD_INTERVAL = 5;

export type Settings = {
  spokenDirections: boolean;
  autoScore: boolean;
  randomize: boolean;
  highlights: boolean;
  correctSound: CorrectSound;
  incorrectSound: IncorrectSound;
  noiseType: NoiseType;
  noiseLevel: number;
  rewardGame: RewardGameChoice;
  /** Trials between a student's reward games, or null for no games. */
  rewardInterval: number | null;
  /** Whether a group's trial count is its total or each student's share. */
  trialCountScope: TrialCountScope;
  /** Student ids of the latest group sessions, newest first. */
  recentGroups: string[][];
  /** Whether e-mailed and shared reports show initials in place of the name. */
  initialsInExports: boolean;
  lastBackupAt: string | null;
  /** The manifest version of the latest completed Download all. Empty before the first. */
  contentVersion: string;
  downloadedAudio: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  spokenDirections: true,
  autoScore: true,
  randomize: true,
  highlights: true,
  correctSound: 'chime',
  incorrectSound: 'softTone',
  noiseType: 'classroom',
  noiseLevel: 0,
  rewardGame: 'alternate',
  rewardInterval: DEFAULT_REWARD_INTERVAL,
  trialCountScope: 'total',
  recentGroups: [],
  initialsInExports: false,
  lastBackupAt: null,
  contentVersion: '',
  downloadedAudio: false,
};
