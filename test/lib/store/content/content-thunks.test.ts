import { getClipLocation } from '@/lib/store/content/clip-location';
import { selectCachedClip } from '@/lib/store/content/content-slice';
import {
  checkContent,
  findMissingAudio,
  removeDownloads,
} from '@/lib/store/content/content-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { createClip, launchDownloader, setUpDownloader } from '@/test/support/content-fixtures';

async function setUpFullCache() {
  const downloader = await setUpDownloader(['a', 'b']);
  await downloader.downloadAll();
  downloader.source.getAudio.mockClear();
  const getLocation = (audioKey: string) =>
    getClipLocation(selectCachedClip(downloader.store.getState(), audioKey));
  return { ...downloader, fileStore: downloader.services.fileStore, getLocation };
}

describe('findMissingAudio', () => {
  it('returns each uncached key once', async () => {
    const { store } = await setUpFullCache();

    expect(await store.dispatch(findMissingAudio(['a', 'c', 'c']))).toEqual(['c']);
  });

  it('returns a cached key whose file has disappeared', async () => {
    const { store, fileStore, getLocation } = await setUpFullCache();
    await fileStore.deleteFile(getLocation('b'));

    expect(await store.dispatch(findMissingAudio(['a', 'b']))).toEqual(['b']);
  });

  it('returns every key when the index cannot be read', async () => {
    const { services } = await setUpFullCache();
    const { store } = await launchDownloader(services);
    services.keyValueStore.failsReads = true;

    expect(await store.dispatch(findMissingAudio(['a', 'b']))).toEqual(['a', 'b']);
  });
});

describe('a corrupt index', () => {
  async function relaunchWithCorruptIndex() {
    const { services, source } = await setUpFullCache();
    services.keyValueStore.values.set('audio-cache', '{');
    return { source, ...(await launchDownloader(services)) };
  }

  it('is rebuilt from the files without a request for a clip', async () => {
    const { source, downloadAll, listCachedKeys } = await relaunchWithCorruptIndex();
    await downloadAll();

    expect(listCachedKeys()).toEqual(['a', 'b']);
    expect(source.getAudio).not.toHaveBeenCalled();
  });

  it('no longer counts as a complete download', async () => {
    const { store, downloadKeys } = await relaunchWithCorruptIndex();
    await downloadKeys(['a']);

    expect(selectSettings(store.getState()).downloadedAudio).toBe(false);
  });
});

describe('a new content version', () => {
  const OLD_CLIP = createClip('b', 1);
  const NEW_CLIP = createClip('b', 2);

  async function publishNewClip() {
    const cache = await setUpFullCache();
    const clips = [createClip('a'), NEW_CLIP];
    cache.source.getManifest.mockResolvedValue({ contentVersion: 'version-2', clips });
    return cache;
  }

  it('needs only its changed clips', async () => {
    const { source, downloadAll } = await publishNewClip();
    await downloadAll();

    expect(source.listRequestedKeys()).toEqual(['b']);
  });

  it('replaces the old clip', async () => {
    const { fileStore, downloadAll, getLocation } = await publishNewClip();
    await downloadAll();

    expect(fileStore.readText(getLocation('b'))).toBe(NEW_CLIP.url);
  });

  it('does not make a session wait for a changed clip', async () => {
    const { store } = await publishNewClip();
    await store.dispatch(checkContent());

    expect(await store.dispatch(findMissingAudio(['b']))).toEqual([]);
  });

  it('leaves the old clip playable when the replacement fails its checksum', async () => {
    const { source, fileStore, downloadAll, getLocation } = await publishNewClip();
    source.getAudio.mockResolvedValue(Buffer.from('corrupt'));

    await Promise.allSettled([downloadAll()]);

    expect(fileStore.readText(getLocation('b'))).toBe(OLD_CLIP.url);
  });

  it('keeps a replaced file until the next check, since a session can be playing it', async () => {
    const { store, fileStore, downloadAll, getLocation } = await publishNewClip();
    const oldLocation = getLocation('b');

    await downloadAll();
    expect(await fileStore.hasFile(oldLocation)).toBe(true);

    await store.dispatch(checkContent());
    expect(await fileStore.hasFile(oldLocation)).toBe(false);
  });

  it('keeps a cached clip that it no longer lists', async () => {
    const { source, store } = await setUpFullCache();
    source.getManifest.mockResolvedValue({ contentVersion: 'version-2', clips: [] });
    await store.dispatch(checkContent());

    expect(await store.dispatch(findMissingAudio(['a', 'b']))).toEqual([]);
  });
});

describe('removeDownloads', () => {
  it('deletes every file', async () => {
    const { store, fileStore } = await setUpFullCache();
    await store.dispatch(removeDownloads());

    expect(fileStore.files.size).toBe(0);
  });

  it('empties the index', async () => {
    const { store, listCachedKeys } = await setUpFullCache();
    await store.dispatch(removeDownloads());

    expect(listCachedKeys()).toEqual([]);
  });

  it('clears the content version', async () => {
    const { store } = await setUpFullCache();
    await store.dispatch(removeDownloads());

    expect(selectSettings(store.getState())).toMatchObject({
      contentVersion: '',
      downloadedAudio: false,
    });
  });
});
