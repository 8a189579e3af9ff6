import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import {
  type ColorName,
  createStyles,
  type IconName,
  radius,
  spacing,
  useIsNarrowLayout,
} from '@/theme';

import { Inline, Stack } from './Stack';
import { Icon, IconBox } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tinted box, unless `leading` is given. */
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; pass `null` for nothing. */
  trailing?: ReactNode;
  /** A status or value after the text, or below it in a narrow layout. */
  badge?: ReactNode;
  /** Makes the row a radio button, or a checkbox with `isMultiple`. */
  isSelected?: boolean;
  isMultiple?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  icon,
  iconColor,
  titleColor,
  leading,
  trailing,
  badge,
  isSelected,
  isMultiple,
  isDisabled,
  onPress,
}: RowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isChoice = isSelected !== undefined;
  const defaultTrailing = isChoice ? (
    <CheckMark isChecked={isSelected} />
  ) : (
    onPress && <Icon name="chevron-forward" size={18} color="textMuted" />
  );
  const content = (
    <>
      {leading ?? (icon && <IconBox name={icon} color={isDisabled ? 'textSubtle' : iconColor} />)}
      <Stack gap="none" fills>
        <Text
          variant="rowTitle"
          color={isDisabled ? 'textSubtle' : titleColor}
          numberOfLines={isNarrow ? 4 : 2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSubtle" numberOfLines={isNarrow ? 8 : 4}>
            {subtitle}
          </Text>
        )}
        {isNarrow && badge && (
          <Inline wraps gap="xs" style={styles.badges}>
            {badge}
          </Inline>
        )}
      </Stack>
      {!isNarrow && badge}
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const choiceRole = isMultiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isChoice ? choiceRole : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isChecked ? 'primary' : 'textSubtle'}
    />
  );
}

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={value}
          disabled={row.isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}

/** A label above its value, for detail screens. */
export function DetailRow({
  label,
  value,
  trailing,
}: {
  label: string;
  value: string;
  trailing?: ReactNode;
}) {
  return (
    <View style={useStyles().row}>
      <Stack gap="none" fills>
        <Text variant="caption" color="textSubtle">
          {label}
        </Text>
        <Text variant="rowTitle" selectable>
          {value}
        </Text>
      </Stack>
      {trailing}
    </View>
  );
}

/** A card of rows with dividers. A child that renders nothing leaves no divider. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(children, (child) => child && <View style={styles.groupItem}>{child}</View>)}
    </View>
  );
}

export function SectionTitle({
  title,
  color = 'textSubtle',
  action,
}: {
  title: string;
  color?: ColorName;
  action?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Inline
      justify="space-between"
      style={action ? styles.sectionTitleWithAction : styles.sectionTitle}
    >
      <Text role="heading" variant="overline" color={color} style={styles.sectionText}>
        {title}
      </Text>
      {action}
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  badges: { marginTop: spacing.xs },
  group: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  groupItem: { marginTop: -1, borderTopWidth: 1, borderColor: colors.border },
  sectionTitle: { marginTop: spacing.sm },
  sectionTitleWithAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
  sectionText: { flexShrink: 1 },
}));
