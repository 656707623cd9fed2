import deburr from 'lodash/deburr';

/** Returns the first letter or digit of the first and of the last word: "SL" for "Sam de Leon". */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const outerInitials = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  const [firstCharacter = ''] = name;
  // A name can be only a symbol, such as an emoji.
  return outerInitials.join('').toUpperCase() || firstCharacter;
}

/** Zero-width spaces and direction marks, which come with pasted text. Joiners are part of a spelling. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Trims `text`, collapses inner whitespace and composes accents, so that equal names are equal strings. */
export function normalizeName(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim().replace(/\s+/g, ' ');
}

function getSearchKey(text: string): string {
  // The iOS keyboard types an apostrophe as ’.
  return deburr(normalizeName(text).normalize('NFD')).toLowerCase().replaceAll('’', "'");
}

/** Ignores letter case, accents and extra spaces. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const queryKey = getSearchKey(query);
  return queryKey === ''
    ? items
    : items.filter((item) => getSearchKey(item.name).includes(queryKey));
}

export function getFirstName(name: string): string {
  return name.split(' ')[0];
}

const MAX_LISTED_NAME_COUNT = 3;

/** Returns "Ana, Ben, Sam" or "Ana, Ben, Sam +2". */
export function formatGroupName(names: string[]): string {
  const firstNames = names.slice(0, MAX_LISTED_NAME_COUNT).map(getFirstName).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${firstNames} +${otherCount}` : firstNames;
}
