import { Fragment, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { getFilledIcon, Icon, Logo, Stack, Text, Touchable } from '@/components';
import type { RouteTarget } from '@/core/features';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { useUser } from '@/store';
import { createStyles, getTint, radius, sizes, spacing } from '@/theme';

import { useMenu } from './use-menu';

/** On a tablet each stack screen has its own menu, which opens at the previous menu's offset. */
const scrollOffsetStore = createStore(() => 0);

interface NavigationMenuProps {
  activeName: string | undefined;
  /** True inside a closed drawer. */
  isHidden?: boolean;
  onSelect(target: RouteTarget): void;
}

export function NavigationMenu({ activeName, isHidden = false, onSelect }: NavigationMenuProps) {
  const t = useTranslate();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const company = useCompany();
  const user = useUser();
  const scrollViewRef = useRef<ScrollView>(null);
  const { drawerItems } = useMenu();
  const fieldGroup = company.modules.includes('vineyard') ? 'field' : 'operations';

  return (
    <ScrollView
      ref={scrollViewRef}
      role="navigation"
      aria-hidden={isHidden}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scrollOffsetStore.setState(nativeEvent.contentOffset.y)}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ y: scrollOffsetStore.getState(), animated: false })
      }
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <Touchable
        disabled={isHidden}
        accessibilityHint={t('navigation.switchCompany')}
        onPress={() => onSelect(['CompanyPicker'])}
        style={styles.header}
      >
        <Logo />
        <Stack gap="none" fills>
          <Text variant="rowTitle" numberOfLines={2}>
            {company.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails(user?.displayName.split(' ')[0], t(`roles.${company.role}`))}
          </Text>
        </Stack>
        <Icon name="swap-vertical" size={20} />
      </Touchable>

      {drawerItems.map(({ name, menu: { group, icon, labelKey, Badge } }, index) => {
        const isActive = name === activeName;
        const startsGroup = group !== drawerItems[index - 1]?.menu.group;
        return (
          <Fragment key={name}>
            {startsGroup && group !== 'overview' && (
              <Text variant="overline" color="textSubtle" style={styles.groupTitle}>
                {t(`navigation.groups.${group === 'field' ? fieldGroup : group}`)}
              </Text>
            )}
            <Touchable
              role="link"
              aria-label={t(labelKey)}
              disabled={isHidden}
              onPress={() => onSelect([name] as RouteTarget)}
              style={[styles.item, isActive && styles.activeItem]}
            >
              <Icon
                name={isActive ? getFilledIcon(icon) : icon}
                color={isActive ? 'primary' : 'textMuted'}
              />
              <Text
                variant={isActive ? 'bodyStrong' : 'body'}
                color={isActive ? 'primary' : 'text'}
                style={styles.label}
              >
                {t(labelKey)}
              </Text>
              {Badge && <Badge />}
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  groupTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.iconBox,
  },
  activeItem: { backgroundColor: getTint(colors.primary) },
  label: { flex: 1 },
}));
