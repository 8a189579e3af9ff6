import type { Mention } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { photoMutations } from '@/features/attachments';

import { summarizeComment } from '../comment-layout';
import { addDraftImage, type Draft, getDraft, updateDraft } from '../drafts';
import { listMentions } from '../mentions';
import { commentMutations, type ThreadTarget } from '../messages.api';

export function isSendable({ text, images }: Draft): boolean {
  return text.trim() !== '' || images.length > 0;
}

/**
 * Returns the function that queues the target's draft and resolves to whether the comment was
 * queued. Whatever the device cannot store returns to the draft.
 */
export function useSendDraft(target: ThreadTarget, members: Mention[]): () => Promise<boolean> {
  const t = useTranslate();
  const creation = useWrite(commentMutations.create);
  const upload = useWrite(photoMutations.upload);
  const { targetId } = target;

  return async () => {
    const draft = getDraft(targetId);
    if (!isSendable(draft)) {
      return false;
    }
    // Cleared first, so that the second tap of a double tap finds nothing to send.
    updateDraft(targetId, { text: '', images: [] });
    const text = draft.text.trim();
    const mentions = listMentions(text, [...draft.mentions, ...members]);
    const input = { ...target, text, mentions, photoCount: draft.images.length };
    const label = summarizeComment(input, t);
    const commentId = generateId();
    if (!(await creation.enqueue({ recordId: commentId, input, label }))) {
      updateDraft(targetId, draft);
      return false;
    }

    for (const localImage of draft.images) {
      const isQueued = await upload.enqueue({
        recordId: generateId(),
        input: {
          targetType: 'comment',
          targetId: commentId,
          tripId: null,
          kind: 'photo',
          localImage,
        },
        label,
      });
      if (!isQueued) {
        addDraftImage(localImage, targetId);
      }
    }
    return true;
  };
}
