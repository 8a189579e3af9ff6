import Svg, { Circle, Path } from 'react-native-svg';

import { Button, EmptyState, ImportAction } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { getTint, useTheme } from '@/theme';

import { archivedPlotsQuery } from '../../plots.api';

const CORNERS = [
  [26, 52],
  [118, 36],
  [140, 108],
  [46, 128],
];
const VINE_ROWS_PATH = 'M48 63l14 50M66 60l14 50M84 56l14 50M102 53l14 50';

function OutlineIllustration() {
  const { primary, surface } = useTheme().colors;
  return (
    <Svg aria-hidden width={160} height={160}>
      <Circle cx={80} cy={80} r={78} fill={getTint(primary)} />
      <Path
        d={`M${CORNERS.join('L')}Z`}
        fill={surface}
        stroke={primary}
        strokeWidth={2.5}
        strokeDasharray="6 5"
      />
      <Path
        d={VINE_ROWS_PATH}
        stroke={primary}
        strokeOpacity={0.45}
        strokeWidth={5.5}
        strokeDasharray="0.1 12.4"
        strokeLinecap="round"
      />
      {CORNERS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={7} fill={surface} stroke={primary} strokeWidth={3} />
      ))}
    </Svg>
  );
}

export function NoPlotsState() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const archivedPlots = useCollection(archivedPlotsQuery, undefined).data ?? [];
  return (
    <EmptyState
      illustration={<OutlineIllustration />}
      title={t('vineyard.emptyTitle')}
      message={t('vineyard.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('vineyard.addPlot')}
        onPress={() => navigation.navigate('PlotForm')}
      />
      <ImportAction variant="button" resource="plots" />
      {archivedPlots.length > 0 && (
        <Button
          variant="text"
          label={t('vineyard.archivedPlots')}
          onPress={() => navigation.navigate('ArchivedPlots')}
        />
      )}
    </EmptyState>
  );
}
