import { ChartCard, Icon, Inline, Text } from '@/components';
import { useTranslate } from '@/core/i18n';

export function NoWeatherCard({ title }: { title: string }) {
  const t = useTranslate();
  return (
    <ChartCard title={title}>
      <Inline gap="sm">
        <Icon name="cloud-offline-outline" color="textSubtle" />
        <Text variant="rowTitle" color="textMuted">
          {t('weather.noData')}
        </Text>
      </Inline>
    </ChartCard>
  );
}
