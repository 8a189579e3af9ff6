import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Inline, Stack, Text, Touchable } from '@/components';
import type { Dashboard } from '@/core/api';
import { useAppNavigation, useExtensions } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { useIsLive } from '@/store';
import { spacing } from '@/theme';

export function DashboardHero({ dashboard }: { dashboard: Dashboard }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isLive = useIsLive();
  const [Figure] = useExtensions('dashboardHero');

  return (
    <Card variant="hero">
      <Inline justify="space-between">
        <Touchable
          accessibilityHint={t('navigation.switchCompany')}
          hitSlop={spacing.md}
          onPress={() => navigation.navigate('CompanyPicker')}
          style={styles.company}
        >
          <Text variant="heading" color="onHero" numberOfLines={2} style={styles.companyName}>
            {useCompany().name}
          </Text>
          <Icon name="chevron-down" size={16} color="onHero" />
        </Touchable>
        <Badge
          hasDot
          color={isLive ? 'heroAccent' : 'onHeroMuted'}
          label={t(isLive ? 'dashboard.live' : 'dashboard.notLive')}
        />
      </Inline>
      {Figure ? (
        <Figure dashboard={dashboard} />
      ) : (
        <Text color="onHeroMuted">{t('dashboard.noModules')}</Text>
      )}
    </Card>
  );
}

interface HeroFigureProps {
  label: string;
  value: string;
  caption: string;
  /** A small chart beside the figure. */
  children?: ReactNode;
}

export function HeroFigure({ label, value, caption, children }: HeroFigureProps) {
  return (
    <Inline>
      <Stack gap="none" fills>
        <Text variant="overline" color="onHeroMuted">
          {label}
        </Text>
        <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {caption}
        </Text>
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  company: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  companyName: { flexShrink: 1 },
});
