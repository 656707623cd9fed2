/** The part of AsyncStorage that the app uses. `multiSet` is not atomic on iOS. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};
