export const CATEGORY_IDS = ['basic', 'quantSpatial', 'temporal', 'conditional'] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export type Category = { id: CategoryId; title: string; levelCount: number };

export const CATEGORIES: Record<CategoryId, Category> = {
  basic: { id: 'basic', title: 'Basic', levelCount: 15 },
  quantSpatial: { id: 'quantSpatial', title: 'Quantitative and Spatial', levelCount: 12 },
  temporal: { id: 'temporal', title: 'Temporal', levelCount: 18 },
  conditional: { id: 'conditional', title: 'Conditional', levelCount: 15 },
};

/** Returns a level's display name, such as "Temporal level 8". */
export function formatLevel(categoryId: CategoryId, level: number): string {
  return `${CATEGORIES[categoryId].title} level ${level}`;
}
