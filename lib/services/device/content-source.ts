import { type AxiosRequestConfig, type AxiosResponse, create, HttpStatusCode } from 'axios';
import inRange from 'lodash/inRange';

import type { ContentSource, Manifest } from '../content-source';
import { DownloadError } from '../download-error';
import { parseManifest } from '../parse-manifest';

function checkResponse({ status, headers, config }: AxiosResponse): void {
  const isSuccess = inRange(status, 200, 300);
  const isHtml = /html/i.test(String(headers['content-type']));
  // The API never serves HTML. An HTML error page comes from a proxy, and a successful one from a portal.
  if (status === HttpStatusCode.NetworkAuthenticationRequired || (isSuccess && isHtml)) {
    throw new DownloadError('captivePortal', `GET ${config.url} returned a captive portal's page.`);
  }
  if (!isSuccess) throw new DownloadError('httpError', `GET ${config.url} returned ${status}.`);
}

export function createHttpContentSource(apiUrl: string): ContentSource {
  const client = create({ baseURL: apiUrl, allowAbsoluteUrls: false, validateStatus: null });
  let lastResponse: { etag: string | undefined; manifest: Manifest } | undefined;

  async function sendRequest(url: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await client.get(url, config);
    } catch (cause) {
      throw new DownloadError('unreachable', `GET ${url} received no response.`, { cause });
    }
  }

  return {
    async getManifest(signal) {
      const headers = { 'If-None-Match': lastResponse?.etag };
      const response = await sendRequest('/content/manifest', { signal, headers });
      if (lastResponse && response.status === HttpStatusCode.NotModified)
        return lastResponse.manifest;

      checkResponse(response);
      lastResponse = { etag: response.headers.etag, manifest: parseManifest(response.data) };
      return lastResponse.manifest;
    },
    async getAudio(clip, signal, onProgress, cacheBuster) {
      const response = await sendRequest(clip.url, {
        signal,
        params: { cacheBuster },
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      checkResponse(response);
      return new Uint8Array(response.data);
    },
  };
}
