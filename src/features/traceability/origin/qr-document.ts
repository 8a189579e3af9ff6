import type { Lot, LotQrCode } from '@/core/api';
import { translate } from '@/core/i18n';
import { type Markup, markup, type PrintableDocument, renderNote } from '@/features/reports';

export function renderQrCode({ svg, url }: LotQrCode, sizePt: number): Markup {
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return markup`<img src="${uri}" alt="${url}" style="width: ${sizePt}pt; height: ${sizePt}pt">`;
}

export function buildQrDocument(lot: Lot, qrCode: LotQrCode): PrintableDocument {
  return {
    title: lot.code,
    subtitle: translate('origin.scanHint'),
    fileName: `QR ${lot.code}`,
    content: markup`<div style="text-align: center">${[renderQrCode(qrCode, 380), renderNote(qrCode.url)]}</div>`,
  };
}
