import { useState } from 'react';
import * as z from 'zod';

import { FilterChip } from '@/components';
import { useRouteParams } from '@/core/features';
import { useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection, useRecord } from '@/core/queries';
import { devicesQuery } from '@/features/iot';
import { plotQuery, usePlotOptions, usePlots } from '@/features/vineyard';

import { type ReportScope, ReportScreen } from '../components/ReportScreen';
import { buildSensorContent } from '../content/sensors';
import { buildSprayContent } from '../content/sprays';
import { buildTransportContent } from '../content/transport';
import { buildVineyardContent } from '../content/vineyard';
import { getYearPeriod } from '../period/periods';
import {
  sensorReportQuery,
  sprayReportQuery,
  transportReportQuery,
  vineyardReportQuery,
} from '../reports.api';

/** Without a selected plot, the season is that of the first plot. */
function usePlotScope(initialPlotId: string | undefined): ReportScope {
  const t = useTranslate();
  const [firstPlot] = usePlots().values();
  const options = usePlotOptions();
  const [plotId, setPlotId] = useState(initialPlotId ?? null);
  const plot = useRecord(plotQuery, plotId).data;
  return {
    params: plotId ? { plotId } : {},
    name: plot?.name,
    seasonStart: (plot ?? firstPlot)?.seasonStart,
    chip: options.length > 0 && (
      <FilterChip
        label={t('reports.plot')}
        anyLabel={t('reports.allPlots')}
        options={options}
        value={plotId}
        onChange={setPlotId}
      />
    ),
  };
}

function useDeviceScope(): ReportScope {
  const t = useTranslate();
  const devices = useCollection(devicesQuery, { archived: false }).data ?? [];
  const [deviceId, setDeviceId] = useState<string | null>(null);
  return {
    params: deviceId ? { deviceId } : {},
    name: devices.find(({ id }) => id === deviceId)?.name,
    chip: devices.length > 0 && (
      <FilterChip
        label={t('reports.sensors.device')}
        anyLabel={t('reports.sensors.allDevices')}
        options={devices.map(({ id, name }) => ({ value: id, label: name }))}
        value={deviceId}
        onChange={setDeviceId}
      />
    ),
  };
}

export function VineyardReportScreen() {
  const params = useRouteParams<'VineyardReport'>();
  const today = useToday();
  const scope = usePlotScope(params.plotId);
  // A link can carry any text.
  const seasonStart = z.iso.date().safeParse(params.seasonStart).data;
  return (
    <ReportScreen
      kind="vineyard"
      query={vineyardReportQuery}
      buildContent={buildVineyardContent}
      scope={scope}
      initialPeriod={seasonStart ? getYearPeriod(seasonStart, today) : undefined}
    />
  );
}

export function SprayReportScreen() {
  const scope = usePlotScope(useRouteParams<'SprayReport'>().plotId);
  return (
    <ReportScreen
      kind="sprays"
      query={sprayReportQuery}
      buildContent={buildSprayContent}
      scope={scope}
    />
  );
}

export function TransportReportScreen() {
  return (
    <ReportScreen
      kind="transport"
      query={transportReportQuery}
      buildContent={buildTransportContent}
    />
  );
}

export function SensorReportScreen() {
  const scope = useDeviceScope();
  return (
    <ReportScreen
      kind="sensors"
      query={sensorReportQuery}
      buildContent={buildSensorContent}
      scope={scope}
    />
  );
}
