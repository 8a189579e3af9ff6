import * as z from 'zod';

import { createTextSchema } from '@/core/forms';

import type { Photo } from './attachments.api';

export const signatureSchema = z.object({
  recipientName: createTextSchema(200),
  /** SVG path data; empty when the recipient has not signed. */
  signaturePath: z.string(),
});

/** Drops each signature that a later one on the same stop replaces. `proofs` is oldest first. */
export function listCurrentProofs(proofs: Photo[]): Photo[] {
  const latestSignatures = new Map(
    proofs.filter(({ kind }) => kind === 'signature').map((proof) => [proof.targetId, proof]),
  );
  return proofs.filter(
    (proof) => proof.kind === 'photo' || latestSignatures.get(proof.targetId) === proof,
  );
}
