import type { CategoryCatalog } from '@/lib/domain/catalog/category-catalog';

/** Returns JSON with one record a line, so that a diff shows which exercises changed. */
export function serializeCatalog(catalog: CategoryCatalog): string {
  const sections = Object.entries(catalog).map(([key, records]) => {
    const lines = records.map((record) => JSON.stringify(record));
    return `"${key}":[\n${lines.join(',\n')}\n]`;
  });
  return `{\n${sections.join(',\n')}\n}\n`;
}
