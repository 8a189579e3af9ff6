import { useMutation } from '@tanstack/react-query';

import { translate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { usePlatform } from '@/platform';
import { showSnackbar } from '@/store';

import { buildPdfRequest, type PrintableDocument } from './document';

export interface PdfSharing {
  /** Works offline, and shows a failure in a snackbar. */
  sharePdf(document: PrintableDocument): void;
  isSharing: boolean;
}

export function useSharePdf(): PdfSharing {
  const { documents } = usePlatform();
  const company = useCompany();
  const { mutate, isPending } = useMutation({
    mutationFn: (document: PrintableDocument) =>
      documents.sharePdf(buildPdfRequest(document, company.name, Date.now())),
    onError: () => showSnackbar(translate('reports.pdfFailed')),
  });
  return { sharePdf: mutate, isSharing: isPending };
}
