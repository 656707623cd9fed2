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
import type { LevelDefinition } from './types';

const LEVEL_DEFINITIONS: Record<CategoryId, LevelDefinition[]> = {
  basic: BASIC_LEVELS,
  quantSpatial: QUANT_SPATIAL_LEVELS,
  temporal: TEMPORAL_LEVELS,
  conditional: CONDITIONAL_LEVELS,
};

/** Each level is seeded with its own id, so a change to one definition affects no other level. */
export function generateCategory(
  categoryId: CategoryId,
  definitions: LevelDefinition[] = LEVEL_DEFINITIONS[categoryId],
): CategoryCatalog {
  const catalog: CategoryCatalog = { levels: [], exercises: [], scenes: [] };
  for (const [levelIndex, { variants, ...summary }] of definitions.entries()) {
    const level = levelIndex + 1;
    const levelId = `${categoryId}-${level}`;
    const drafts = generateDrafts(variants, levelId);
    catalog.levels.push({ level, ...summary, example: formatSentences(drafts[0].text) });

    for (const [draftIndex, draft] of drafts.entries()) {
      const id = `${levelId}-${String(draftIndex + 1).padStart(2, '0')}`;
      catalog.exercises.push(createExercise({ id, categoryId, level }, draft));
      catalog.scenes.push(createScene(id, draft));
    }
  }
  return catalog;
}
