import Chance from 'chance';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { hasConfusableWords } from './confusable-words';
import { listWords } from './grammar';
import { shuffleBlock } from './shuffle-block';
import { splitBlocks } from './split-blocks';
import type { Draft, Random, Variant } from './types';

const EXERCISES_PER_LEVEL = 30;
const CANDIDATE_COUNT = 60;
const MAX_ATTEMPT_COUNT = 5000;

type Candidate = Pick<Variant, 'answerPattern'> & {
  draft: Draft;
  words: string[];
  /** Identifies the screen positions of the whole answer. */
  answerKey: string;
  /** Identify each target's screen position and, where order matters, that of the first tap. */
  positionKeys: string[];
};

function createCandidate(draft: Draft, { answerPattern }: Variant): Candidate {
  const pictures = draft.layout.placements.map(({ picture }) => picture);
  const indexes = draft.targets.map((target) => String(pictures.indexOf(target)));
  return {
    draft,
    answerPattern,
    words: listWords(draft.text),
    answerKey: (draft.orderMatters ? indexes : sortBy(indexes)).join(),
    positionKeys: draft.orderMatters ? [...indexes, `first:${indexes[0]}`] : indexes,
  };
}

/** Returns up to CANDIDATE_COUNT drafts that have a new sentence and no confusable words. */
function sampleCandidates(random: Random, variant: Variant, selected: Candidate[]): Candidate[] {
  const usedTexts = new Set(selected.map(({ draft }) => draft.text));
  const candidates: Candidate[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const draft = variant.createDraft(random);
    if (usedTexts.has(draft.text) || hasConfusableWords(draft)) continue;
    candidates.push(createCandidate(draft, variant));
    if (candidates.length === CANDIDATE_COUNT) break;
  }
  return candidates;
}

/** Prefers the least used answer, then the least used positions, then the least used words. */
function findLeastUsed(candidates: Candidate[], selected: Candidate[]): Candidate | undefined {
  const answerCounts = countBy(selected, 'answerKey');
  const positionCounts = countBy(selected.flatMap(({ positionKeys }) => positionKeys));
  const wordCounts = countBy(selected.flatMap(({ words }) => words));
  return sortBy(
    candidates,
    ({ answerKey }) => answerCounts[answerKey] ?? 0,
    ({ positionKeys }) => sumBy(positionKeys, (key) => positionCounts[key] ?? 0),
    ({ words }) => sumBy(words, (word) => wordCounts[word] ?? 0),
  ).at(0);
}

/** Returns one level's drafts in catalog order. The same `seed` gives the same drafts. */
export function generateDrafts(variants: Variant[], seed: string): Draft[] {
  const random = new Chance(seed);
  const selected: Candidate[] = [];
  for (let index = 0; index < EXERCISES_PER_LEVEL; index += 1) {
    const candidates = sampleCandidates(random, variants[index % variants.length], selected);
    const candidate = findLeastUsed(candidates, selected);
    if (!candidate) {
      throw new Error(
        `Level "${seed}" has only ${index} of ${EXERCISES_PER_LEVEL} different sentences.`,
      );
    }
    selected.push(candidate);
  }
  return splitBlocks(random, selected, variants.length)
    .flatMap((block) => shuffleBlock(random, block, ['answerPattern', 'answerKey']))
    .map(({ draft }) => draft);
}
