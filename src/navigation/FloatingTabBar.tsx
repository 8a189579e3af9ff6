import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { DrawerActions } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { use } from 'react';
import { View } from 'react-native';

import { getFilledIcon, Icon, IconButton, Text, Touchable } from '@/components';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { useMenu } from './use-menu';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { tabs, hasDrawerOnlyItems, isDrawerPermanent } = useMenu();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const activeName = state.routes[state.index]?.name;

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {!isDrawerPermanent && (
        <View style={styles.shadow}>
          <BlurView tint={scheme} intensity={40} style={styles.blur}>
            <View style={styles.bar}>
              <View role="tablist" style={styles.tabs}>
                {tabs.map(({ name, tab, menu }) => {
                  const isActive = name === activeName;
                  const color = isActive ? 'primary' : 'textMuted';
                  return (
                    <Touchable
                      key={name}
                      role="tab"
                      aria-selected={isActive}
                      aria-label={t(tab.labelKey)}
                      onPress={() => navigation.navigate<string>(name)}
                      style={styles.tab}
                    >
                      {menu && (
                        <View>
                          <Icon
                            name={isActive ? getFilledIcon(menu.icon) : menu.icon}
                            size={24}
                            color={color}
                          />
                          {tab.Badge && <tab.Badge />}
                        </View>
                      )}
                      <Text
                        variant="label"
                        color={color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.15}
                      >
                        {t(tab.labelKey)}
                      </Text>
                    </Touchable>
                  );
                })}
              </View>
              {hasDrawerOnlyItems && (
                <IconButton
                  variant="inverse"
                  icon="menu"
                  label={t('navigation.openMenu')}
                  onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                />
              )}
            </View>
          </BlurView>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: '3.5%',
    pointerEvents: 'box-none',
  },
  shadow: {
    width: '100%',
    maxWidth: 460,
    borderRadius: radius.pill,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  blur: { overflow: 'hidden', borderRadius: radius.pill },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: `${colors.surface}EB`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: 2,
  },
}));
