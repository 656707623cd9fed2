import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import unzip from 'lodash/unzip';

import { EXERCISE_BLOCK_SIZE } from '@/lib/domain/catalog/exercise';

import { listCorrectScanGuesses } from './screen-order';
import { MAX_GUESS_SCORE, MAX_SHUFFLE_COUNT } from './shuffle-block';
import type { Draft, Random } from './types';

function isPassedByScanning(block: { draft: Draft }[]): boolean {
  const scores = countBy(block.flatMap(({ draft }) => listCorrectScanGuesses(draft)));
  return Object.values(scores).some((score) => score > MAX_GUESS_SCORE);
}

/** Keeps the variant at each index, and so the balance of each block. */
function shuffleWithinVariants<Entry>(
  random: Random,
  entries: Entry[],
  variantCount: number,
): Entry[] {
  const entriesByVariant = unzip(chunk(entries, variantCount)).map((variantEntries) =>
    random.shuffle(compact(variantEntries)),
  );
  return compact(unzip(entriesByVariant).flat());
}

/** Splits `entries`, which rotate through `variantCount` variants, so that no scan passes a block. */
export function splitBlocks<Entry extends { draft: Draft }>(
  random: Random,
  entries: Entry[],
  variantCount: number,
): Entry[][] {
  let orderedEntries = entries;
  for (let attempt = 0; attempt < MAX_SHUFFLE_COUNT; attempt += 1) {
    const blocks = chunk(orderedEntries, EXERCISE_BLOCK_SIZE);
    if (!blocks.some(isPassedByScanning)) return blocks;
    orderedEntries = shuffleWithinVariants(random, entries, variantCount);
  }
  throw new Error(
    `A scan order passes a block in every split of the level with "${entries[0].draft.text}".`,
  );
}
