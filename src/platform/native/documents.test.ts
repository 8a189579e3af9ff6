import { getDocumentAsync } from 'expo-document-picker';
import { createDownloadResumable, type DownloadResumable } from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documents } from './documents';

/** File contents by URI. */
const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  createDownloadResumable: jest.fn(),
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    readonly uri: string;

    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return this.listUris().length > 0;
    }
    listUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    create = () => undefined;
    delete = () => this.listUris().forEach((uri) => mockFiles.delete(uri));
    text = async () => mockFiles.get(this.uri) ?? '';
    async move(destination: Entry) {
      mockFiles.set(destination.uri, await this.text());
      mockFiles.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const EXPORT_URL = 'https://api.headland.example/exports/customers';

function mockDownload(status: number, content: string, error?: Error): void {
  jest.mocked(createDownloadResumable).mockImplementation((_, uri) => {
    const downloadAsync = async () => {
      mockFiles.set(uri, content);
      return error ? Promise.reject(error) : { uri, status, headers: {}, mimeType: null };
    };
    return { downloadAsync } as DownloadResumable;
  });
}

beforeEach(() => mockFiles.clear());

test('a picked file without a media type still gets one in its form part', async () => {
  const asset = { uri: 'file:///cache/1', name: 'plots.kmz', size: 12, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documents.pickFile()).toEqual({
    name: 'plots.kmz',
    byteCount: 12,
    formPart: { uri: asset.uri, name: 'plots.kmz', type: 'application/octet-stream' },
  });
});

test('a cancelled picker yields no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickFile()).toBeNull();
});

test('a download sends its headers and stores the response in a file', async () => {
  mockDownload(200, 'Name');

  const { body } = await documents.downloadFile(EXPORT_URL, { Authorization: 'Bearer token' });

  expect(mockFiles.get(body)).toBe('Name');
  expect(createDownloadResumable).toHaveBeenLastCalledWith(EXPORT_URL, body, {
    headers: { Authorization: 'Bearer token' },
    sessionType: 1,
  });
});

test('a refused download returns the problem document and leaves no file', async () => {
  mockDownload(403, '{"code":"role_forbidden"}');

  const response = await documents.downloadFile(EXPORT_URL, {});

  expect(response).toMatchObject({ status: 403, body: '{"code":"role_forbidden"}' });
  expect(mockFiles.size).toBe(0);
});

test('an interrupted download leaves no partial file', async () => {
  mockDownload(200, 'Na', new Error('connection reset'));

  await expect(documents.downloadFile(EXPORT_URL, {})).rejects.toThrow('connection reset');
  expect(mockFiles.size).toBe(0);
});

test('sharing a file removes the previously shared one', async () => {
  mockFiles.set('file:///cache/shared/old.csv', 'old').set('file:///cache/1', 'new');

  await documents.shareFile({ uri: 'file:///cache/1', fileName: 'new.csv', mimeType: 'text/csv' });

  expect([...mockFiles]).toEqual([['file:///cache/shared/new.csv', 'new']]);
});

test('a PDF is shared under its own name', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/1', numberOfPages: 1 });

  await documents.sharePdf({
    html: '<h1>Season</h1>',
    fileName: 'season.pdf',
    page: { width: 595, height: 842, margin: 40 },
  });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/season.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'season.pdf',
  });
});
