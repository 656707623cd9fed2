import times from 'lodash/times';

import { getClipLocation } from '@/lib/store/content/clip-location';
import { selectCachedClip } from '@/lib/store/content/content-slice';
import { INDEX_BATCH_SIZE } from '@/lib/store/content/download-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import {
  createClip,
  getClipContent,
  launchDownloader,
  setUpDownloader,
  waitForAbort,
} from '@/test/support/content-fixtures';

function createAudioKeys(count: number) {
  return times(count, (index) => `clip-${index}`);
}

/** Serves only `audioKeys`. Every other request stays pending. */
function serveOnly(source, audioKeys: string[]) {
  source.getAudio.mockClear();
  source.getAudio.mockImplementation(async (clip, signal) =>
    audioKeys.includes(clip.audioKey) ? getClipContent(clip) : waitForAbort(signal),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("a session's download", () => {
  it('requests each missing clip once', async () => {
    const { source, downloadKeys } = await setUpDownloader(['a', 'b', 'c']);
    await downloadKeys(['a']);
    await downloadKeys(['a', 'b', 'b']);

    expect(source.listRequestedKeys()).toEqual(['a', 'b']);
  });

  it('does not request the manifest when everything is cached', async () => {
    const { services, source, downloadKeys } = await setUpDownloader(['a', 'b', 'c']);
    await downloadKeys(['a']);
    source.getManifest.mockClear();

    await (await launchDownloader(services)).downloadKeys(['a']);

    expect(source.getManifest).not.toHaveBeenCalled();
  });

  it('records where a clip is stored, with its timings', async () => {
    const { store, downloadKeys } = await setUpDownloader(['a', 'b', 'c']);
    await downloadKeys(['a']);

    const { url, ...clipFields } = createClip('a');
    expect(selectCachedClip(store.getState(), 'a')).toEqual({
      ...clipFields,
      localPath: expect.stringMatching(/^audio\/a\.\w+\.m4a$/),
    });
  });

  it('stores a noise loop as a WAV file', async () => {
    const { store, downloadKeys } = await setUpDownloader(['noise-white']);
    await downloadKeys(['noise-white']);

    expect(selectCachedClip(store.getState(), 'noise-white').localPath).toMatch(/\.wav$/);
  });

  it('requests speech before the noise loop', async () => {
    const { source, downloadKeys } = await setUpDownloader(['noise-white', 'touch']);
    await downloadKeys(['noise-white', 'touch']);

    expect(source.listRequestedKeys()).toEqual(['touch', 'noise-white']);
  });

  it('reports progress within a slow clip', async () => {
    const { source, downloadKeys } = await setUpDownloader(['a', 'b', 'c']);
    source.getAudio.mockImplementation((_clip, signal, reportByteCount) => {
      reportByteCount(5);
      return waitForAbort(signal);
    });
    const onProgress = jest.fn();

    void downloadKeys(['a'], { onProgress });
    await jest.advanceTimersByTimeAsync(0);

    expect(onProgress.mock.lastCall).toMatchObject([{ clipCount: 0, byteCount: 5 }]);
  });

  it('finishes while Download all is stalled', async () => {
    const { source, downloadAll, downloadKeys, listCachedKeys } = await setUpDownloader(
      createAudioKeys(20),
    );
    serveOnly(source, ['clip-19']);
    void downloadAll();
    await jest.advanceTimersByTimeAsync(0);

    await downloadKeys(['clip-19']);

    expect(listCachedKeys()).toEqual(['clip-19']);
  });
});

describe('Download all', () => {
  it('keeps eight requests in flight', async () => {
    const { source, downloadAll } = await setUpDownloader(createAudioKeys(20));
    serveOnly(source, []);

    void downloadAll();
    await jest.advanceTimersByTimeAsync(0);

    expect(source.getAudio).toHaveBeenCalledTimes(8);
  });

  it('records the content version', async () => {
    const { store, downloadAll } = await setUpDownloader(['a', 'b', 'c']);
    await downloadAll();

    expect(selectSettings(store.getState())).toMatchObject({
      contentVersion: 'version-1',
      downloadedAudio: true,
    });
  });

  it('changes the index once a batch', async () => {
    const { store, downloadAll, listCachedKeys } = await setUpDownloader(
      createAudioKeys(INDEX_BATCH_SIZE + 10),
    );
    const indexSizes = new Set();
    store.subscribe(() => indexSizes.add(listCachedKeys().length));

    await downloadAll();

    expect([...indexSizes]).toEqual([0, INDEX_BATCH_SIZE, INDEX_BATCH_SIZE + 10]);
  });

  it('continues where a canceled download stopped', async () => {
    const { source, downloadAll } = await setUpDownloader(['a', 'b', 'c']);
    const controller = new AbortController();
    serveOnly(source, ['a']);
    const canceledDownload = downloadAll({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
    await Promise.allSettled([canceledDownload]);

    serveOnly(source, ['a', 'b', 'c']);
    await downloadAll();

    expect(source.listRequestedKeys()).toEqual(['b', 'c']);
  });

  it('reuses the files that a killed download had not indexed', async () => {
    const { services, source, downloadAll } = await setUpDownloader(['a', 'b', 'c']);
    serveOnly(source, ['a', 'b']);
    void downloadAll();
    await jest.advanceTimersByTimeAsync(0);

    serveOnly(source, ['a', 'b', 'c']);
    await (await launchDownloader(services)).downloadAll();

    expect(source.listRequestedKeys()).toEqual(['c']);
  });

  it("stores one file for a clip that a session's download requests at the same time", async () => {
    const { services, downloadAll, downloadKeys } = await setUpDownloader(['a']);

    await Promise.all([downloadAll(), downloadKeys(['a'])]);

    expect(services.fileStore.files.size).toBe(1);
  });

  it('requests a clip again when its file has disappeared', async () => {
    const { services, source, store, downloadAll } = await setUpDownloader(['a', 'b', 'c']);
    await downloadAll();
    await services.fileStore.deleteFile(getClipLocation(selectCachedClip(store.getState(), 'b')));
    source.getAudio.mockClear();

    await downloadAll();

    expect(source.listRequestedKeys()).toEqual(['b']);
  });
});
