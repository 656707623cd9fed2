import { DownloadError } from '@/lib/services/download-error';
import { findMissingAudio } from '@/lib/store/content/content-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import {
  getClipContent,
  launchDownloader,
  setUpDownloader,
  waitForAbort,
} from '@/test/support/content-fixtures';

const CORRUPT_CONTENT = Buffer.from('corrupt');

function stallRequest(_clip, signal: AbortSignal) {
  return waitForAbort(signal);
}

/** Returns a `getAudio` whose requests share a link on which one clip alone takes `transferSeconds`. */
function createSharedLink(transferSeconds: number) {
  let requestCount = 0;
  return async (clip, signal: AbortSignal) => {
    requestCount += 1;
    let remainingSeconds = transferSeconds;
    while (remainingSeconds > 0 && !signal.aborted) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      remainingSeconds -= 1 / requestCount;
    }
    requestCount -= 1;
    signal.throwIfAborted();
    return getClipContent(clip);
  };
}

/** Runs the timers until `download` settles. Returns its error's code, or null after a success. */
async function getErrorCode(download: Promise<void>) {
  const errorCode = download.then(
    () => null,
    (error) => error.code,
  );
  await jest.runAllTimersAsync();
  return errorCode;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

describe('a slow server', () => {
  it('gets three attempts of 30 seconds at a clip', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    const requestTimesMs = [];
    source.getAudio.mockImplementation((clip, signal) => {
      requestTimesMs.push(Date.now());
      return stallRequest(clip, signal);
    });

    expect(await getErrorCode(downloadAll())).toBe('timeout');
    expect(requestTimesMs).toEqual([0, 30_000, 60_000]);
  });

  it('can deliver a clip on the second retry', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    source.getAudio.mockImplementationOnce(stallRequest).mockImplementationOnce(stallRequest);

    expect(await getErrorCode(downloadAll())).toBeNull();
  });

  it('does not move the progress backward on a retry', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    source.getAudio.mockImplementation((clip, signal, reportByteCount) => {
      reportByteCount(2);
      reportByteCount(5);
      return stallRequest(clip, signal);
    });
    const byteCounts = [];

    await getErrorCode(downloadAll({ onProgress: ({ byteCount }) => byteCounts.push(byteCount) }));

    expect(byteCounts).toEqual([0, 2, 5, 5, 5, 5, 5]);
  });

  it('delivers loops that would time out if they shared the bandwidth', async () => {
    const { source, downloadAll } = await setUpDownloader(['noise-white', 'noise-traffic']);
    source.getAudio.mockImplementation(createSharedLink(20));

    expect(await getErrorCode(downloadAll())).toBeNull();
  });

  it('gets one attempt at the manifest', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    source.getManifest.mockImplementationOnce(waitForAbort);

    expect(await getErrorCode(downloadAll())).toBe('timeout');
  });
});

describe.each(['unreachable', 'httpError'] as const)('a request that fails as %s', (code) => {
  async function failOnSecondClip() {
    const downloader = await setUpDownloader(['a', 'b', 'c']);
    downloader.source.getAudio
      .mockImplementationOnce(async (clip) => getClipContent(clip))
      .mockRejectedValueOnce(new DownloadError(code, 'The request failed.'));
    expect(await getErrorCode(downloader.downloadAll({ concurrency: 1 }))).toBe(code);
    return downloader;
  }

  it('is the last request', async () => {
    const { source } = await failOnSecondClip();

    expect(source.listRequestedKeys()).toEqual(['a', 'b']);
  });

  it('keeps the earlier clips, also after a relaunch', async () => {
    const { services } = await failOnSecondClip();
    const { store } = await launchDownloader(services);

    expect(await store.dispatch(findMissingAudio(['a', 'b', 'c']))).toEqual(['b', 'c']);
  });

  it('does not mark the audio as downloaded', async () => {
    const { store } = await failOnSecondClip();

    expect(selectSettings(store.getState()).downloadedAudio).toBe(false);
  });

  it('does not abort the speech when it is for the loop', async () => {
    const { source, downloadAll, listCachedKeys } = await setUpDownloader(['a', 'noise-white']);
    source.getAudio
      .mockImplementationOnce(createSharedLink(1))
      .mockRejectedValueOnce(new DownloadError(code, 'The request failed.'));

    await getErrorCode(downloadAll());

    expect(listCachedKeys()).toEqual(['a']);
  });

  it('stops the download without waiting for the other requests', async () => {
    const { source, downloadAll } = await setUpDownloader(['a', 'b']);
    source.getAudio
      .mockImplementationOnce(stallRequest)
      .mockRejectedValueOnce(new DownloadError(code, 'The request failed.'));

    await expect(downloadAll()).rejects.toMatchObject({ code });
  });
});

describe('a checksum mismatch', () => {
  it('is repaired by a retry', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    source.getAudio.mockResolvedValueOnce(CORRUPT_CONTENT);

    expect(await getErrorCode(downloadAll())).toBeNull();
  });

  it('is repaired when an HTTP cache holds the corrupt response', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    source.getAudio.mockImplementation(async (clip, _signal, _onProgress, cacheBuster) =>
      cacheBuster ? getClipContent(clip) : CORRUPT_CONTENT,
    );

    expect(await getErrorCode(downloadAll())).toBeNull();
  });

  it('is retried only once', async () => {
    const { source, downloadAll } = await setUpDownloader(['a']);
    source.getAudio.mockResolvedValueOnce(CORRUPT_CONTENT).mockResolvedValueOnce(CORRUPT_CONTENT);

    expect(await getErrorCode(downloadAll())).toBe('checksumMismatch');
  });

  it('leaves no file', async () => {
    const { services, source, downloadAll } = await setUpDownloader(['a']);
    source.getAudio.mockResolvedValue(CORRUPT_CONTENT);

    await getErrorCode(downloadAll());

    expect(services.fileStore.files.size).toBe(0);
  });
});

it('reports a full disk as a storage error', async () => {
  const { services, downloadAll } = await setUpDownloader(['a']);
  services.fileStore.isDiskFull = true;

  expect(await getErrorCode(downloadAll())).toBe('storageError');
});

it('downloads the published clips before it reports an unpublished one', async () => {
  const { downloadKeys, listCachedKeys } = await setUpDownloader(['a']);

  expect(await getErrorCode(downloadKeys(['a', 'noise-white']))).toBe('clipNotPublished');
  expect(listCachedKeys()).toEqual(['a']);
});

it('fails Download all when the server has no clips', async () => {
  const { downloadAll } = await setUpDownloader([]);

  expect(await getErrorCode(downloadAll())).toBe('clipNotPublished');
});
