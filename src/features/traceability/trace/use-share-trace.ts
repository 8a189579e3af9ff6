import { useState } from 'react';

import { type Attachment, downloadAttachment, getLotQrCode, type LotTrace } from '@/core/api';
import { useSharePdf } from '@/features/reports';
import { useIsOffline } from '@/store';

import { buildTraceDocument, type TraceImages } from './trace-document';

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** An image that fails to load is omitted, and the document says so. */
async function loadImages({ lot, trips = [] }: LotTrace): Promise<TraceImages> {
  const images: TraceImages = { proofUris: new Map() };
  const loadProof = async ({ id }: Attachment) => {
    images.proofUris.set(
      id,
      await readAsDataUri(await downloadAttachment(id, { thumbnail: true })),
    );
  };
  const loadQrCode = async () => {
    images.qrCode = await getLotQrCode(lot.id);
  };
  await Promise.allSettled([
    ...trips.flatMap((trip) => trip.proofs).map(loadProof),
    lot.publicUrl && loadQrCode(),
  ]);
  return images;
}

export function useShareTrace() {
  const { sharePdf, isSharing } = useSharePdf();
  const isOffline = useIsOffline();
  const [isLoading, setIsLoading] = useState(false);

  const shareTrace = async (trace: LotTrace) => {
    setIsLoading(true);
    const images = isOffline ? { proofUris: new Map() } : await loadImages(trace);
    setIsLoading(false);
    sharePdf(buildTraceDocument(trace, images));
  };
  return { shareTrace, isSharing: isLoading || isSharing };
}
