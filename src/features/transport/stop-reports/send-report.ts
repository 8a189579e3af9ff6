import {
  discardWrite,
  enqueueWrite,
  generateId,
  getOwnWrites,
  type QueuedWrite,
} from '@/core/offline';

import { buildStopReport, listReplacedWrites } from './build-report';
import { joinComments, listRefusedComments, releaseComment } from './refused-comments';
import { stopReportMutation } from './stop-reports.api';
import { stopTripSharing } from '../sharing/location-sharing';

/** Queues the report before it discards anything, so that a crash in between loses no result. */
export async function replaceWritesWithReport(refusedWrite: QueuedWrite): Promise<void> {
  const { recordId: tripId, label } = refusedWrite;
  await stopTripSharing(tripId);
  const tripWrites = getOwnWrites().filter(({ recordId }) => recordId === tripId);
  const comments = listRefusedComments(tripId);
  const report = { ...buildStopReport(refusedWrite, tripWrites), note: joinComments(comments) };
  await enqueueWrite(
    stopReportMutation,
    { recordId: generateId(), input: report, label },
    refusedWrite,
  );
  // Newest first, so that no waiting write becomes sendable in between.
  for (const write of listReplacedWrites(tripWrites).reverse()) {
    await discardWrite(write);
  }
  for (const comment of comments) {
    await releaseComment(comment, report);
  }
}
