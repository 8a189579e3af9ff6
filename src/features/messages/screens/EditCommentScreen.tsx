import * as z from 'zod';

import { FormLoader, FormScreen, TextField } from '@/components';
import type { Comment } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { summarizeComment } from '../comment-layout';
import { useMentionableMembers } from '../hooks/use-mentionable-members';
import { listMentions } from '../mentions';
import { commentMutations, commentQuery, MAX_COMMENT_LENGTH } from '../messages.api';

/** Only a comment with photos may have no text. */
function createCommentSchema({ photoCount }: Comment) {
  const minLength = photoCount > 0 ? 0 : 1;
  return z.object({ text: z.string().trim().min(minLength).max(MAX_COMMENT_LENGTH) });
}

export function EditCommentScreen() {
  const t = useTranslate();
  const result = useRecord(commentQuery, useRouteParams<'EditComment'>().commentId);
  return (
    <FormLoader title={t('comments.editTitle')} result={result}>
      {(comment) => <CommentForm comment={comment} />}
    </FormLoader>
  );
}

function CommentForm({ comment }: { comment: Comment }) {
  const t = useTranslate();
  const members = useMentionableMembers(comment);
  const update = useWrite(commentMutations.update);
  const form = useAppForm({
    schema: createCommentSchema(comment),
    defaultValues: { text: comment.text },
    onSubmit: ({ text }) =>
      update.submit({
        recordId: comment.id,
        input: { text, mentions: listMentions(text, [...comment.mentions, ...members]) },
        label: summarizeComment({ ...comment, text }, t),
      }),
  });

  return (
    <FormScreen form={form} title={t('comments.editTitle')}>
      <TextField
        control={form.control}
        name="text"
        label={t('fields.comment.text')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
