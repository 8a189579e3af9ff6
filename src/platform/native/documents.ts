import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
// `File.downloadFileAsync` reports neither the response's headers nor the body of a refusal.
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentService, SharedFile } from '..';

/**
 * Keeps only the latest shared file. It cannot be deleted when `shareAsync` resolves, because on
 * Android the receiving app may read it later.
 */
async function shareFile({ uri, fileName, mimeType }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const namedFile = new File(directory, fileName);
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, { mimeType, dialogTitle: fileName });
}

export const documents: DocumentService = {
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) {
      return null;
    }
    const { uri, name, size, mimeType } = asset;
    // React Native's FormData reads a file from this descriptor; Android requires its `type`.
    const descriptor = { uri, name, type: mimeType ?? 'application/octet-stream' };
    return { name, byteCount: size ?? null, formPart: descriptor as unknown as Blob };
  },

  async downloadFile(url, requestHeaders) {
    const file = new File(Paths.cache, randomUUID());
    let isComplete = false;
    try {
      // On Android, the plain `downloadAsync` never settles when the connection breaks midway.
      const response = await createDownloadResumable(url, file.uri, {
        headers: requestHeaders,
        // On iOS a background session retries without end instead of failing.
        sessionType: FileSystemSessionType.FOREGROUND,
      }).downloadAsync();
      if (!response) {
        throw new Error('The download was cancelled.');
      }
      const { status, headers } = response;
      isComplete = status === 200;
      return { status, headers, body: isComplete ? file.uri : await file.text() };
    } finally {
      if (!isComplete && file.exists) {
        file.delete();
      }
    }
  },

  shareFile,

  async sharePdf({ html, fileName, page: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      // Android takes its margins from the `@page` rule, and iOS from `margins`.
      html: Platform.OS === 'ios' ? `${html}<style>@page { margin: 0 }</style>` : html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise scale the text by the phone's font size setting.
      textZoom: 100,
    });
    await shareFile({ uri, fileName, mimeType: 'application/pdf' });
  },
};
