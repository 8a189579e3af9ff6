import { IconButton, Notice } from '@/components';
import type { Plot } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import {
  PlotBadge,
  type PlotBadgeProps,
  PlotFilterChip,
  type PlotFilterProps,
} from '@/features/vineyard';
import { useIsOffline } from '@/store';

import { describePlotStatus, forbidsEntry } from './restriction-text';
import { mergeRestrictions } from './treatments';
import { usePlotStatus, usePlotStatusLookup } from './use-plot-status';

export function RestrictionBadge(props: PlotBadgeProps) {
  const text = describePlotStatus(usePlotStatus(props.plot.id), useTranslate(), useFormatter());
  return text && <PlotBadge {...text} variant={props.variant} />;
}

/** Shows the strictest limits of `plots`. */
export function ClusterRestrictionBadge({ plots }: { plots: Plot[] }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const getStatus = usePlotStatusLookup();
  const statuses = plots.map((plot) => getStatus(plot.id));
  const [status] = statuses;
  if (!status) {
    return null;
  }
  const restriction = mergeRestrictions(
    statuses.flatMap((plotStatus) => plotStatus.restriction ?? []),
    status.now,
    formatter.toDate(status.now),
  );
  const text = describePlotStatus({ ...status, restriction }, t, formatter);
  return text && <PlotBadge {...text} variant="marker" />;
}

export function NoEntryFilter(props: PlotFilterProps) {
  const t = useTranslate();
  const getStatus = usePlotStatusLookup();
  return (
    <PlotFilterChip
      {...props}
      id="no-entry"
      label={t('restrictions.noEntry')}
      includesPlot={(plot) => forbidsEntry(getStatus(plot.id).restriction)}
    />
  );
}

export function PlotRestrictionNotice({ plot }: { plot: Plot }) {
  return <RestrictionNotice plotId={plot.id} />;
}

export function RestrictionNotice({ plotId }: { plotId: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const isOffline = useIsOffline();
  const status = usePlotStatus(plotId);
  const { restriction, treatments, result, now } = status;
  const text = describePlotStatus(status, t, formatter);
  const isStale = result.data !== undefined && (isOffline || result.error !== null);
  const ageText =
    isStale && t('restrictions.lastChecked', { age: formatter.formatAge(result.updatedAt, now) });

  if (!text) {
    return (
      ageText && (
        <Notice
          color="textMuted"
          icon="time-outline"
          message={joinDetails(t('restrictions.noneKnown'), ageText)}
        />
      )
    );
  }
  const sprayText =
    restriction?.isSpraying === false &&
    t('restrictions.sprayedAgo', {
      age: formatter.formatAge(Math.max(...treatments.map(({ sprayedAt }) => sprayedAt)), now),
    });
  return (
    <Notice
      icon={text.icon}
      color={text.color}
      title={text.title}
      message={joinDetails(sprayText, text.details, ageText)}
      action={
        result.error &&
        !isOffline && (
          <IconButton
            variant="plain"
            icon="refresh"
            label={t('restrictions.checkAgain')}
            onPress={result.refetch}
          />
        )
      }
    />
  );
}
