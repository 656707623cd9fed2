import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { CATEGORY_IDS } from '@/lib/domain/catalog/categories';

import { generateCategory } from './catalog/generate-category';
import { serializeCatalog } from './catalog/output/serialize-catalog';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'data', 'catalog');

for (const categoryId of CATEGORY_IDS) {
  const catalog = generateCategory(categoryId);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${categoryId}.json`), serializeCatalog(catalog));
  console.log(
    `${categoryId}: ${catalog.levels.length} levels, ${catalog.exercises.length} exercises`,
  );
}
