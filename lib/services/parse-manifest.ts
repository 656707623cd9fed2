import { z } from 'zod/v3';

import type { Manifest } from './content-source';
import { DownloadError } from './download-error';

/** `audioKey` and `sha256` become part of a file name, so neither may hold a dot or a separator. */
const AUDIO_KEY_PATTERN = /^[a-z0-9][a-z0-9-]*$/;

const manifestSchema: z.ZodType<Manifest> = z.object({
  contentVersion: z.string(),
  clips: z.array(
    z.object({
      audioKey: z.string(),
      url: z.string().startsWith('/'),
      bytes: z.number().int().positive(),
      sha256: z.string().regex(/^[0-9a-f]{64}$/),
      durationMs: z.number().int().positive(),
      wordStartsMs: z.array(z.number().int().nonnegative()),
    }),
  ),
});

export function parseManifest(body: unknown): Manifest {
  const { data: manifest, error } = manifestSchema.safeParse(body);
  if (error) throw new DownloadError('malformedManifest', error.message);

  const unsafeClip = manifest.clips.find(({ audioKey }) => !AUDIO_KEY_PATTERN.test(audioKey));
  if (unsafeClip) {
    const message = `audioKey "${unsafeClip.audioKey}" does not match ${AUDIO_KEY_PATTERN}.`;
    throw new DownloadError('unsafeAudioKey', message);
  }
  return manifest;
}
