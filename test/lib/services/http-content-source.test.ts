// The phone presets have no network stack, so this device service is tested in the `unit` project.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpContentSource } from '@/lib/services/device/content-source';
import { createManifest, getClipContent } from '@/test/support/content-fixtures';

const MANIFEST = createManifest(['touch-the-dog']);
const [CLIP] = MANIFEST.clips;
const HTML_PAGE = '<html>Sign in to the school network</html>';
const { signal } = new AbortController();

const handleRequest = jest.fn();
let server;
let source;

function setResponse(status: number, contentType: string, body: string | Buffer, headers = {}) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status, { 'Content-Type': contentType, ...headers }).end(body),
  );
}

function setManifestResponse(manifest: object) {
  setResponse(200, 'application/json', JSON.stringify(manifest), { ETag: 'W/"version-1"' });
}

function getLastRequest() {
  return handleRequest.mock.lastCall[0];
}

beforeEach(async () => {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  source = createHttpContentSource(`http://127.0.0.1:${server.address().port}/api/`);
});

afterEach(() => server.close().closeAllConnections());

describe('getManifest', () => {
  it('returns the manifest', async () => {
    setManifestResponse(MANIFEST);

    expect(await source.getManifest(signal)).toEqual(MANIFEST);
  });

  it('ignores a field that a newer server adds', async () => {
    setManifestResponse({ ...MANIFEST, voice: 'human' });

    expect(await source.getManifest(signal)).toEqual(MANIFEST);
  });

  it('revalidates the previous manifest by its ETag', async () => {
    setManifestResponse(MANIFEST);
    await source.getManifest(signal);
    setResponse(304, 'application/json', '');

    expect(await source.getManifest(signal)).toEqual(MANIFEST);
    expect(getLastRequest().headers['if-none-match']).toBe('W/"version-1"');
  });

  it('rejects truncated JSON', async () => {
    setResponse(200, 'application/json', JSON.stringify(MANIFEST).slice(0, -9));

    await expect(source.getManifest(signal)).rejects.toMatchObject({ code: 'malformedManifest' });
  });

  it.each([
    { sha256: '../../settings' },
    { url: 'https://other.invalid/clip' },
    { bytes: -1 },
    { durationMs: '900' },
    { wordStartsMs: null },
  ])('rejects a clip with %j', async (fields) => {
    setManifestResponse({ ...MANIFEST, clips: [{ ...CLIP, ...fields }] });

    await expect(source.getManifest(signal)).rejects.toMatchObject({ code: 'malformedManifest' });
  });

  it.each(['../records', '/records', 'a/b', '..\\records', '%2e%2e%2f', '..', 'a\n', ''])(
    'rejects the audioKey %j',
    async (audioKey) => {
      setManifestResponse({ ...MANIFEST, clips: [{ ...CLIP, audioKey }] });

      await expect(source.getManifest(signal)).rejects.toMatchObject({ code: 'unsafeAudioKey' });
    },
  );
});

describe('getAudio', () => {
  it('returns bytes that are not valid UTF-8 unchanged', async () => {
    setResponse(200, 'audio/mp4', Buffer.from([0, 255, 254]));

    expect([...(await source.getAudio(CLIP, signal, () => {}))]).toEqual([0, 255, 254]);
  });

  it("appends the clip's URL to the path of the API", async () => {
    setResponse(200, 'audio/mp4', getClipContent(CLIP));
    await source.getAudio(CLIP, signal, () => {});

    expect(getLastRequest().url).toBe(`/api${CLIP.url}`);
  });

  it("adds a cache buster to the clip's query", async () => {
    setResponse(200, 'audio/mp4', getClipContent(CLIP));
    await source.getAudio(CLIP, signal, () => {}, 'id-1');

    expect(getLastRequest().url).toBe(`/api${CLIP.url}&cacheBuster=id-1`);
  });

  it('reports the bytes of an unfinished response', async () => {
    handleRequest.mockImplementation((_request, response) => response.write('12345'));

    const byteCount = await new Promise((resolve, reject) =>
      source.getAudio(CLIP, signal, resolve).catch(reject),
    );

    expect(byteCount).toBe(5);
  });
});

describe.each([
  ['the manifest', (abortSignal) => source.getManifest(abortSignal)],
  ['a clip', (abortSignal) => source.getAudio(CLIP, abortSignal, () => {})],
])('a request for %s', (_name, sendRequest) => {
  it.each([
    [200, 'captivePortal'],
    [511, 'captivePortal'],
    [304, 'httpError'],
    [404, 'httpError'],
    [502, 'httpError'],
  ])('reports an HTML page with status %i as %s', async (status, code) => {
    setResponse(status, 'text/html; charset=utf-8', HTML_PAGE);

    await expect(sendRequest(signal)).rejects.toMatchObject({ code });
  });

  it('reports a dropped connection as unreachable', async () => {
    handleRequest.mockImplementation((request) => request.destroy());

    await expect(sendRequest(signal)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('rejects when it is aborted', async () => {
    const controller = new AbortController();
    handleRequest.mockImplementation(() => controller.abort());

    await expect(sendRequest(controller.signal)).rejects.toThrow('received no response');
  });
});
