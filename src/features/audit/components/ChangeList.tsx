import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Stack, Text } from '@/components';
import type { AuditEntry } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { getTint, spacing, useIsNarrowLayout, useTheme } from '@/theme';

import { type LabelledChange, listChanges } from '../presentation/changes';

const SUMMARY_LIMITS = { changeCount: 3, itemCount: 5, textLength: 80 };
const DETAIL_LIMITS = { changeCount: Infinity, itemCount: Infinity, textLength: 2000 };

type Limits = typeof SUMMARY_LIMITS;

function truncateTexts(texts: string[], { itemCount, textLength }: Limits): string[] {
  const visibleTexts = texts
    .slice(0, itemCount)
    .map((text) => (text.length > textLength ? `${text.slice(0, textLength).trimEnd()}…` : text));
  return texts.length > itemCount
    ? [...visibleTexts, `+${texts.length - itemCount}`]
    : visibleTexts;
}

/** The diff of `entry`. A summary shows only the first changes, shortened. */
export function ChangeList({ entry, isSummary }: { entry: AuditEntry; isSummary?: boolean }) {
  const t = useTranslate();
  const { changes, unlabelledCount } = listChanges(entry, useFormatter());
  const limits = isSummary ? SUMMARY_LIMITS : DETAIL_LIMITS;
  const visibleChanges = changes.slice(0, limits.changeCount);
  const remainingCount = isSummary ? changes.length - visibleChanges.length : unlabelledCount;
  if (visibleChanges.length + remainingCount === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      {visibleChanges.map((change) => (
        <ChangeRow key={change.field} change={change} limits={limits} />
      ))}
      {remainingCount > 0 && (
        <Text variant="caption" color="textSubtle">
          {t(isSummary ? 'audit.moreChanges' : 'audit.unlabelledChanges', {
            count: remainingCount,
          })}
        </Text>
      )}
    </Stack>
  );
}

function ChangeRow({ change, limits }: { change: LabelledChange; limits: Limits }) {
  const t = useTranslate();
  const isNarrow = useIsNarrowLayout();
  const oldTexts = truncateTexts(change.oldTexts, limits);
  const newTexts = truncateTexts(change.newTexts, limits);
  const isReplacement = oldTexts.length > 0 && newTexts.length > 0;
  const oneSidedKind = newTexts.length > 0 ? 'added' : 'removed';
  const spokenText = t(`audit.spokenChanges.${isReplacement ? 'replaced' : oneSidedKind}`, {
    label: change.label,
    oldValue: oldTexts.join(', '),
    newValue: newTexts.join(', '),
  });

  return (
    <Stack accessible role="group" aria-label={spokenText} gap="xs" style={!isNarrow && styles.row}>
      <Text variant="caption" color="textSubtle" style={!isNarrow && styles.label}>
        {change.label}
      </Text>
      <Inline wraps fills={!isNarrow} gap="xs">
        {oldTexts.map((text, index) => (
          <ValuePill key={index} text={text} isOld />
        ))}
        {isReplacement && <Icon name="arrow-forward" size={16} color="textMuted" />}
        {newTexts.map((text, index) => (
          <ValuePill key={index} text={text} />
        ))}
      </Inline>
    </Stack>
  );
}

function ValuePill({ text, isOld }: { text: string; isOld?: boolean }) {
  const color = isOld ? 'error' : 'success';
  const backgroundColor = getTint(useTheme().colors[color]);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text color={color} style={isOld && styles.oldValue}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  label: { width: '28%', minWidth: 104, maxWidth: 150, paddingTop: spacing.xs },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: spacing.sm,
  },
  oldValue: { textDecorationLine: 'line-through' },
});
