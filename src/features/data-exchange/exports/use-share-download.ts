import { type AxiosAdapter, AxiosError, AxiosHeaders } from 'axios';

import { apiClient, type RequestOptions } from '@/core/api';
import { type OnlineAction, useOnlineAction } from '@/core/offline';
import { type DocumentService, type SharedFile, usePlatform } from '@/platform';

/** Calls a generated operation that returns a file, and passes `options` on to it. */
export type DownloadRequest = (options: RequestOptions) => Promise<unknown>;

/**
 * Returns a transport that streams to a file instead of memory and responds with a `SharedFile`.
 * As an axios adapter it gets the session, the company and the handling of refusals from `apiClient`.
 */
function createDownloadAdapter(documents: DocumentService): AxiosAdapter {
  return async (config) => {
    const download = await documents
      .downloadFile(apiClient.getUri(config), config.headers.toJSON(true) as Record<string, string>)
      .catch((error: unknown) => {
        throw new AxiosError(String(error), AxiosError.ERR_NETWORK, config);
      });
    const { status, body } = download;
    const headers = new AxiosHeaders();
    Object.entries(download.headers).forEach(([name, value]) =>
      headers.set(name.toLowerCase(), value),
    );
    const response = { status, statusText: '', headers, config, data: body };
    if (status !== 200) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    const file: SharedFile = {
      uri: body,
      fileName:
        /filename="([\w.-]+)"/.exec(String(headers['content-disposition']))?.[1] ?? 'export',
      mimeType: String(headers['content-type']).replace(/;.*/, ''),
    };
    return { ...response, data: file };
  };
}

/** Downloads a file from the API and opens the share sheet for it. */
export function useShareDownload(): OnlineAction<DownloadRequest, void> {
  const { documents } = usePlatform();
  return useOnlineAction(async (sendDownloadRequest: DownloadRequest) => {
    const adapter = createDownloadAdapter(documents);
    // `responseType` makes axios parse the problem document of a refusal.
    const file = await sendDownloadRequest({ adapter, responseType: 'json' });
    await documents.shareFile(file as SharedFile);
  });
}
