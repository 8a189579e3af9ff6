import {
  Badge,
  Button,
  Card,
  EmptyState,
  Icon,
  IconBox,
  Inline,
  Screen,
  ScrollContent,
  Stack,
  Text,
} from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { spacing, useIsNarrowLayout } from '@/theme';

import { ReportThumbnail } from '../components/ReportThumbnail';
import { type ReportKind, REPORTS } from '../content/report-kinds';

export function ReportHubScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const kinds = (Object.keys(REPORTS) as ReportKind[]).filter((kind) =>
    navigation.canNavigate(REPORTS[kind].route),
  );
  return (
    <Screen title={t('reports.title')} subtitle={t('reports.subtitle')}>
      <ScrollContent>
        {kinds.map((kind) => (
          <ReportCard key={kind} kind={kind} />
        ))}
        {kinds.length === 0 && (
          <EmptyState
            icon="bar-chart-outline"
            title={t('reports.noReportsTitle')}
            message={t('reports.noReportsMessage')}
          >
            {navigation.canNavigate('Modules') && (
              <Button
                label={t('reports.openModules')}
                onPress={() => navigation.navigate('Modules')}
              />
            )}
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

function ReportCard({ kind }: { kind: ReportKind }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const { route, icon, color, exportList } = REPORTS[kind];
  const formats = exportList ? ['PDF', 'Excel', 'CSV'] : ['PDF'];
  return (
    <Card onPress={() => navigation.navigate(route)} style={{ padding: spacing.md }}>
      <Inline>
        {isNarrow ? <IconBox name={icon} color={color} /> : <ReportThumbnail kind={kind} />}
        <Stack fills gap="xs">
          <Text variant="heading">{t(`reports.${kind}.title`)}</Text>
          <Text variant="caption" color="textSubtle">
            {t(`reports.${kind}.description`)}
          </Text>
          <Inline wraps gap="xs">
            {formats.map((format) => (
              <Badge key={format} label={format} color={color} />
            ))}
          </Inline>
        </Stack>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Inline>
    </Card>
  );
}
