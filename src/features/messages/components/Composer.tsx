import { useRef, useState } from 'react';

import {
  IconButton,
  Inline,
  ScreenFooter,
  Text,
  TextInput,
  type TextInputHandle,
} from '@/components';
import type { Mention } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePhotoPicker } from '@/features/attachments';
import { createStyles, radius, sizes, spacing, useFontScale } from '@/theme';

import { DraftImages } from './DraftImages';
import { MentionSuggestions } from './MentionSuggestions';
import { draftDestination, getDraft, updateDraft, useDraft } from '../drafts';
import { useMentionableMembers } from '../hooks/use-mentionable-members';
import { isSendable, useSendDraft } from '../hooks/use-send-draft';
import { completeMention, listSuggestions } from '../mentions';
import { MAX_COMMENT_LENGTH, type ThreadTarget } from '../messages.api';

const MAX_PHOTO_COUNT = 10;
const MAX_INPUT_FONT_SCALE = 1.5;
const INPUT_LINE_HEIGHT = 20;

interface ComposerProps {
  target: ThreadTarget;
  autoFocus?: boolean;
  onSent(): void;
}

export function Composer({ target, autoFocus, onSent }: ComposerProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const { targetId } = target;
  const draft = useDraft(targetId);
  const members = useMentionableMembers(target);
  const sendDraft = useSendDraft(target, members);
  const { addPhoto, sheet } = usePhotoPicker();
  const inputRef = useRef<TextInputHandle>(null);
  // Counted from the end, which typing leaves unchanged, because selection events lag behind it.
  const [lengthAfterCursor, setLengthAfterCursor] = useState(0);
  const cursor = Math.max(draft.text.length - lengthAfterCursor, 0);
  const suggestions = listSuggestions(draft.text, cursor, members);
  const isTooLong = draft.text.trim().length > MAX_COMMENT_LENGTH;
  const emptyHeight =
    sizes.touchTarget + INPUT_LINE_HEIGHT * (useFontScale(MAX_INPUT_FONT_SCALE) - 1);

  const addMention = (member: Mention) => {
    updateDraft(targetId, {
      text: completeMention(draft.text, cursor, member.name),
      mentions: [member, ...draft.mentions],
    });
    inputRef.current?.focus();
  };

  return (
    <ScreenFooter>
      {suggestions.length > 0 && <MentionSuggestions members={suggestions} onPick={addMention} />}
      {draft.images.length > 0 && (
        <DraftImages
          images={draft.images}
          onChange={(images) => updateDraft(targetId, { images })}
        />
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="error">
          {t('fieldErrors.maxLength', { limit: formatter.formatNumber(MAX_COMMENT_LENGTH) })}
        </Text>
      )}
      <Inline gap="sm" align="flex-end">
        <IconButton
          icon="camera-outline"
          label={t('comments.attachPhoto')}
          isDisabled={draft.images.length >= MAX_PHOTO_COUNT}
          onPress={() => addPhoto(draftDestination, targetId)}
        />
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('comments.write')}
          placeholder={t('comments.placeholder')}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          autoFocus={autoFocus}
          value={draft.text}
          onChangeText={(text) => updateDraft(targetId, { text })}
          onSelectionChange={({ nativeEvent }) =>
            setLengthAfterCursor(
              Math.max(getDraft(targetId).text.length - nativeEvent.selection.end, 0),
            )
          }
          style={[styles.input, draft.text === '' && { height: emptyHeight }]}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('comments.send')}
          isDisabled={!isSendable(draft) || isTooLong}
          onPress={async () => (await sendDraft()) && onSent()}
        />
      </Inline>
      {sheet}
    </ScreenFooter>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: spacing.sm,
    textAlignVertical: 'top',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
