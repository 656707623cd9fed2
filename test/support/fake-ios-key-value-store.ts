export const IOS_MAX_INLINE_LENGTH = 1024;

/** `manifest` maps a key to its value, or to null when the value is in `files`. */
export function createIosDisk() {
  return {
    manifest: new Map<string, string | null>(),
    files: new Map<string, string>(),
    failsManifestWrites: false,
    failingReadKeys: new Set<string>(),
  };
}

/** AsyncStorage on iOS for one run of the app, which works on a copy of the manifest in memory. */
export function createFakeIosKeyValueStore(disk: ReturnType<typeof createIosDisk>) {
  const manifest = new Map(disk.manifest);

  function writeManifest() {
    if (disk.failsManifestWrites) throw new Error('Failed to write manifest file.');
    disk.manifest = new Map(manifest);
  }

  return {
    getAllKeys: async () => [...manifest.keys()],

    async getItem(key: string) {
      if (manifest.get(key) !== null) return manifest.get(key) ?? null;
      if (disk.failingReadKeys.has(key)) {
        manifest.delete(key);
        throw Object.assign(new Error('Failed to read storage file.'), { key });
      }
      return disk.files.get(key) ?? null;
    },

    async multiSet(entries: [string, string][]) {
      let hasManifestChanged = false;
      for (const [key, value] of entries) {
        const isInline = value.length <= IOS_MAX_INLINE_LENGTH;
        hasManifestChanged ||= isInline || manifest.get(key) !== null;
        if (isInline) disk.files.delete(key);
        else disk.files.set(key, value);
        manifest.set(key, isInline ? value : null);
      }
      if (hasManifestChanged) writeManifest();
    },

    async multiRemove(keys: string[]) {
      const storedKeys = keys.filter((key) => manifest.has(key));
      for (const key of storedKeys) {
        disk.files.delete(key);
        manifest.delete(key);
      }
      if (storedKeys.length > 0) writeManifest();
    },
  };
}
