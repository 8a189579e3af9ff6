import type { DocumentService } from '@/platform';

import { chooseFile } from './choose-file';

const PRINT_FRAME_ID = 'print-frame';

/** Saves a file where the phone shares it, and opens the print dialog where it shares a PDF. */
export const documents: DocumentService = {
  async pickFile() {
    const file = await chooseFile('');
    return file ? { name: file.name, byteCount: file.size, formPart: file } : null;
  },

  async downloadFile(url, requestHeaders) {
    const response = await fetch(url, { headers: requestHeaders });
    const { status } = response;
    const headers: Record<string, string> = {};
    response.headers.forEach((value, name) => (headers[name] = value));
    const body =
      status === 200 ? URL.createObjectURL(await response.blob()) : await response.text();
    return { status, headers, body };
  },

  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },

  async sharePdf({ html, fileName }) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
};
