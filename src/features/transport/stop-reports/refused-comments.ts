/** A former driver cannot write to the trip's thread, so a stop report carries their comments. */

import type { Attachment, Comment, NewStopReport } from '@/core/api';
import { discardWrite, getOwnWrites, type QueuedWrite, writeStorage } from '@/core/offline';

import { findLocalRecord } from '../trips/unsent-records';

const MAX_NOTE_LENGTH = 2000;

interface RefusedComment {
  write: QueuedWrite;
  text: string;
}

export function joinComments(comments: RefusedComment[]): string {
  return comments.flatMap(({ text }) => text || []).join('\n');
}

/** Returns the trip's refused comments that fit in a report's note. The others stay queued. */
export function listRefusedComments(tripId: string): RefusedComment[] {
  const comments: RefusedComment[] = [];
  for (const write of getOwnWrites().filter(({ isCreate, refusal }) => isCreate && refusal)) {
    const record = findLocalRecord<Comment>('comment', write.recordId);
    if (record?.targetId === tripId && !record.deleted) {
      const comment = { write, text: record.text };
      if (joinComments([...comments, comment]).length <= MAX_NOTE_LENGTH) {
        comments.push(comment);
      }
    }
  }
  return comments;
}

function findNearestStopId({ results }: NewStopReport, instant: number): string | undefined {
  const getOffsetMs = ({ completedAt }: { completedAt: number }) => Math.abs(completedAt - instant);
  return [...results].sort((left, right) => getOffsetMs(left) - getOffsetMs(right))[0]?.stopId;
}

/** Discards a comment that `report` carries. Its photos move to the stop that is nearest in time. */
export async function releaseComment(
  { write }: RefusedComment,
  report: NewStopReport,
): Promise<void> {
  const stopTarget = {
    targetType: 'stop',
    targetId: findNearestStopId(report, write.occurredAt),
    tripId: report.tripId,
  };
  for (const { id, entity, input } of getOwnWrites()) {
    const upload = input as Pick<Attachment, 'targetId'> | null;
    if (entity === 'attachment' && upload?.targetId === write.recordId) {
      await writeStorage.update(id, { input: { ...upload, ...stopTarget } });
    }
  }
  await discardWrite(write);
}
