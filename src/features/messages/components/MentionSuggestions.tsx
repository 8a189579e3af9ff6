import { ScrollView, StyleSheet } from 'react-native';

import { Avatar, Stack, Text, Touchable } from '@/components';
import type { MentionableMember } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { sizes, spacing } from '@/theme';

const MAX_SUGGESTION_COUNT = 20;

interface MentionSuggestionsProps {
  members: MentionableMember[];
  onPick(member: MentionableMember): void;
}

export function MentionSuggestions({ members, onPick }: MentionSuggestionsProps) {
  const t = useTranslate();
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
        <Touchable key={member.id} onPress={() => onPick(member)} style={styles.row}>
          <Avatar name={member.name} size={32} />
          <Stack gap="none" fills>
            <Text variant="bodyStrong" numberOfLines={1}>
              {member.name}
            </Text>
            <Text variant="caption" color="textSubtle" numberOfLines={1}>
              {t(`roles.${member.role}`)}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The half row shows that the list scrolls.
  list: { flexGrow: 0, maxHeight: 3.5 * sizes.touchTarget },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
