/** Returns a seeded UUID. `chance.guid` draws each digit separately, which is slow for 400,000 ids. */
export function createSampleId(chance: Chance.Chance): string {
  const randomDigits = chance.natural({ max: 2 ** 48 - 1 }).toString(16);
  return `00000000-0000-4000-8000-${randomDigits.padStart(12, '0')}`;
}
