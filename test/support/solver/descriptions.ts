import type { DrawnItem } from './drawing';

export const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five'];

const DESCRIPTION =
  /^(?:(?<size>big|little) )?(?:(?<color>red|blue|yellow) )?(?<noun>\w+)(?: that is (?<action>\w+))?(?: (?<spatialRelation>on|under) the (?<referenceNoun>table|bed))?$/;

/** Accepts the singular and the plural; grammatical number has its own tests. */
export function isWordForNoun(word: string, noun: string) {
  return [noun, `${noun}s`, `${noun}es`, noun.replace(/y$/, 'ies')].includes(word);
}

/** Returns every noun that `item` shows, with its furniture and its contents. */
export function listNouns({ noun, referenceNoun, contents = [] }: DrawnItem): string[] {
  return [noun, ...(referenceNoun ? [referenceNoun] : []), ...contents.map((part) => part.noun)];
}

export function showsNoun(item: DrawnItem, word: string) {
  return word === 'picture' || listNouns(item).some((noun) => isWordForNoun(word, noun));
}

export function countContents(item: DrawnItem, word: string) {
  return item.contents?.find(({ noun }) => isWordForNoun(word, noun))?.count ?? 0;
}

/** Returns the items that fit a `description` such as "big red ball" or "cat under the bed". */
export function filterByDescription(items: DrawnItem[], description: string) {
  const groups = DESCRIPTION.exec(description)?.groups;
  if (!groups) throw new Error(`Cannot parse the description "${description}".`);
  const { noun, ...attributes } = groups;
  return items.filter(
    (item) =>
      showsNoun(item, noun) &&
      Object.entries(attributes).every(
        ([key, value]) => value === undefined || item[key as keyof DrawnItem] === value,
      ),
  );
}
