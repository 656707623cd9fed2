/** Returns the first character of the first and of the last word, such as "SL" for "Sam de Leon". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}
