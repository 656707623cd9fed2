import type { Exercise, Level } from './exercise';
import type { Scene } from './scene';

/** The contents of one category's file in data/catalog. */
export type CategoryCatalog = { levels: Level[]; exercises: Exercise[]; scenes: Scene[] };
