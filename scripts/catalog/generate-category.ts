import type { CategoryId } from '@/lib/domain/catalog/categories';
import type { CategoryCatalog } from '@/lib/domain/catalog/category-catalog';

import { generateDrafts } from './generate-drafts';
import { formatSentences } from './grammar';
import { BASIC_LEVELS } from './levels/basic';
import { CONDITIONAL_LEVELS } from './levels/conditional';
import { QUANT_SPATIAL_LEVELS } from './levels/quant-spatial';
import { TEMPORAL_LEVELS } from './levels/temporal';
import { createExercise } from './output/create-exercise';
import { createScene } from './output/create-scene';
import type { Draft, LevelDefinition } from './types';

const LEVEL_DEFINITIONS: Record<CategoryId, LevelDefinition[]> = {
  basic: BASIC_LEVELS,
  quantSpatial: QUANT_SPATIAL_LEVELS,
  temporal: TEMPORAL_LEVELS,
  conditional: CONDITIONAL_LEVELS,
};

function selectExample(drafts: Draft[], examplePattern?: RegExp): string {
  const draft = examplePattern ? drafts.find(({ text }) => examplePattern.test(text)) : drafts[0];
  if (!draft) throw new Error(`No sentence matches examplePattern ${examplePattern}.`);
  return formatSentences(draft.text);
}

/** Each level is seeded with its own id, so a change to one definition affects no other level. */
export function generateCategory(
  categoryId: CategoryId,
  definitions: LevelDefinition[] = LEVEL_DEFINITIONS[categoryId],
): CategoryCatalog {
  const catalog: CategoryCatalog = { levels: [], exercises: [], scenes: [] };
  for (const [levelIndex, { variants, examplePattern, ...summary }] of definitions.entries()) {
    const level = levelIndex + 1;
    const levelId = `${categoryId}-${level}`;
    const drafts = generateDrafts(variants, levelId);
    catalog.levels.push({ level, ...summary, example: selectExample(drafts, examplePattern) });

    for (const [draftIndex, draft] of drafts.entries()) {
      const id = `${levelId}-${String(draftIndex + 1).padStart(2, '0')}`;
      catalog.exercises.push(createExercise({ id, categoryId, level }, draft));
      catalog.scenes.push(createScene(id, draft));
    }
  }
  return catalog;
}
