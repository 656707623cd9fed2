import keyBy from 'lodash/keyBy';

import { getPackStatus } from '@/lib/store/content/pack-status';
import { createClip, createManifest } from '@/test/support/content-fixtures';

const CACHE_INDEX = keyBy([createClip('a')], 'audioKey');

it('is complete when sessions have downloaded the last missing clip', () => {
  expect(getPackStatus(CACHE_INDEX, createManifest(['a']), false).state).toBe('complete');
});

it('is partial while the manifest has an uncached clip', () => {
  expect(getPackStatus(CACHE_INDEX, createManifest(['a', 'b']), false).state).toBe('partial');
});

it('is not complete because the manifest is empty', () => {
  expect(getPackStatus(CACHE_INDEX, createManifest([]), false).state).toBe('partial');
});
