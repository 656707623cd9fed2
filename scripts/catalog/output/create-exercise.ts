import { createHash } from 'node:crypto';

import type { Exercise, HighlightCue } from '@/lib/domain/catalog/exercise';

import { formatSentences, listShownNouns, listWords } from '../grammar';
import type { Command, Draft } from '../types';
import { listConcepts } from './concepts';
import { getItemId } from './item-id';

const AUDIO_KEY_LENGTH = 10;

/** Each spoken noun highlights every item that shows it, so the other words still decide. */
function listHighlightCues({ text, layout }: Draft): HighlightCue[] {
  return listWords(text)
    .map((word, wordIndex) => ({
      wordIndex,
      itemIds: layout.placements
        .filter(({ picture }) => word === 'picture' || listShownNouns(picture).includes(word))
        .map(({ picture }) => getItemId(layout, picture)),
    }))
    .filter(({ itemIds }) => itemIds.length > 0);
}

export function createExercise(
  identity: Pick<Exercise, 'id' | 'categoryId' | 'level'>,
  draft: Draft,
): Exercise {
  const { layout, orderMatters = false, requiresSubmit = false, alternateCommands = [] } = draft;
  const text = formatSentences(draft.text);
  const listTaps = ({ targets }: Command): string[] =>
    targets.map((target) => getItemId(layout, target));
  return {
    ...identity,
    text,
    audioKey: createHash('sha256').update(text).digest('hex').slice(0, AUDIO_KEY_LENGTH),
    sceneId: identity.id,
    expectedTaps: listTaps(draft),
    orderMatters,
    requiresSubmit,
    concepts: listConcepts(draft),
    alternateTaps: alternateCommands.map(listTaps),
    highlightCues: listHighlightCues(draft),
  };
}
