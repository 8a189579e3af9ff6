import { ActionMenuItem, RowGroup, Sheet, Text } from '@/components';
import type { Comment } from '@/core/api';
import { copyText } from '@/core/copy-text';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useCanDelete } from '@/features/attachments';

import { summarizeComment } from '../comment-layout';
import { commentMutations } from '../messages.api';

interface CommentMenuProps {
  comment: Comment;
  isOwn: boolean;
  onClose(): void;
}

export function CommentMenu({ comment, isOwn, onClose }: CommentMenuProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const canDelete = useCanDelete(comment);
  const removal = useWrite(commentMutations.remove);
  const update = useWrite(commentMutations.update);
  const summary = summarizeComment(comment, t);

  const copyComment = () => {
    onClose();
    void copyText(comment.text);
  };
  const editComment = () => {
    onClose();
    navigation.navigate('EditComment', { commentId: comment.id });
  };
  const deleteComment = () => {
    onClose();
    const target = { recordId: comment.id, label: summary };
    void removal.enqueue({
      ...target,
      input: null,
      message: t('comments.deleted'),
      onUndo: () => update.enqueue({ ...target, input: { deleted: false } }),
    });
  };

  return (
    <Sheet isOpen onClose={onClose} title={comment.authorName}>
      <Text color="textMuted" numberOfLines={3}>
        {joinDetails(formatter.formatDateTime(comment.at), summary)}
      </Text>
      <RowGroup>
        {comment.text !== '' && (
          <ActionMenuItem icon="copy-outline" label={t('comments.copy')} onPress={copyComment} />
        )}
        {isOwn && (
          <ActionMenuItem icon="create-outline" label={t('actions.edit')} onPress={editComment} />
        )}
        {canDelete && (
          <ActionMenuItem
            isDestructive
            icon="trash-outline"
            label={t('actions.delete')}
            onPress={deleteComment}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
