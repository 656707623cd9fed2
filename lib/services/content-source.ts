export type Clip = {
  audioKey: string;
  url: string;
  bytes: number;
  sha256: string;
  durationMs: number;
  wordStartsMs: number[];
};
export type Manifest = { contentVersion: string; clips: Clip[] };

export type ContentSource = {
  getManifest(signal: AbortSignal): Promise<Manifest>;
  getAudio(clip: Clip, signal: AbortSignal): Promise<Uint8Array>;
};
