import { getFormatter, joinDetails } from '@/core/format';
import { translate } from '@/core/i18n';
import type { PageLayout, PdfRequest } from '@/platform';
import { lightColors } from '@/theme';

import { type Content, markup } from './markup';
import { renderStylesheet } from './stylesheet';

export interface PrintableDocument {
  title: string;
  subtitle?: string;
  /** Without the extension. Defaults to `title`. */
  fileName?: string;
  isLandscape?: boolean;
  content: Content;
}

const A4_PORTRAIT: PageLayout = { width: 595, height: 842, margin: 40 };
const A4_LANDSCAPE: PageLayout = { width: 842, height: 595, margin: 32 };
const MAX_FILE_NAME_LENGTH = 60;

const LOGO = markup`
  <svg viewBox="0 0 48 48">
    <rect width="48" height="48" rx="13" fill="${lightColors.brand}"/>
    <path d="M11 37V23a13 13 0 0 1 26 0v14M18.5 37V23a5.5 5.5 0 0 1 11 0v14"
      fill="none" stroke="${lightColors.onHero}" stroke-width="3.4" stroke-linecap="round"/>
  </svg>`;

/** Replaces whitespace and the characters that file systems or URIs reserve. */
function sanitizeFileName(name: string): string {
  const words = name.split(/[\s/\\:*?"<>|#%.·[\]-]+/).filter(Boolean);
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
}

export function buildPdfRequest(
  { title, subtitle, fileName = title, isLandscape, content }: PrintableDocument,
  companyName: string,
  createdAt: number,
): PdfRequest {
  const formatter = getFormatter();
  const page = isLandscape ? A4_LANDSCAPE : A4_PORTRAIT;
  const credit = translate('reports.createdWith', {
    date: formatter.formatDate(formatter.toDate(createdAt), 'medium'),
    time: formatter.formatTime(createdAt),
  });
  const { source } = markup`<!doctype html>
    <html lang="${formatter.language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
        <title>${title}</title>
        ${renderStylesheet(page, joinDetails(companyName, title))}
      </head>
      <body>
        <header><div><h3>${companyName}</h3><h1>${title}</h1><p>${subtitle}</p></div>${LOGO}</header>
        <main>${content}</main>
        <footer><small>${credit}</small></footer>
      </body>
    </html>`;
  return { html: source, fileName: `${sanitizeFileName(fileName)}.pdf`, page };
}
