import { StatTile } from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { ActionTile, type DashboardProps, HeroFigure } from '@/features/dashboard';

export function WebsiteHero({ dashboard: { website } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    website && (
      <HeroFigure
        label={t('website.publishedPages')}
        value={formatter.formatNumber(website.publishedCount)}
        caption={joinDetails(
          t('website.draftCount', { count: website.draftCount }),
          website.changedCount > 0 && t('website.changedCount', { count: website.changedCount }),
        )}
      />
    )
  );
}

export function WebsiteTile({ dashboard: { website } }: DashboardProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    website && (
      <StatTile
        value={formatter.formatNumber(website.draftCount)}
        label={t('website.draftPages')}
        caption={t('website.publishedCount', { count: website.publishedCount })}
        icon="globe-outline"
        color="ripening"
        onPress={() => navigation.navigate('Pages')}
      />
    )
  );
}

export function NewPageAction() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      icon="globe-outline"
      color="ripening"
      label={t('pages.newPage')}
      onPress={() => navigation.navigate('NewPage')}
    />
  );
}
