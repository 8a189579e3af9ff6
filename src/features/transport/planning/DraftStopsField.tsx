import { useMemo } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { Button, FieldMessage, Notice, RowGroup, SectionTitle } from '@/components';
import { useAppNavigation } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { moveItem } from '@/core/move-item';
import { showSnackbar } from '@/store';
import { useTheme } from '@/theme';

import { useDraftStopStore } from './draft-stop.store';
import { DraftStopRow } from './DraftStopRow';
import { MAX_STOP_COUNT, type TripInput, type TripValues } from './planning.schema';
import { suggestShorterOrder } from './trip-checks';
import { RoutePreview } from '../components/RoutePreview';
import { buildStopMarkers } from '../components/use-route-layers';
import { formatDistance } from '../trips/trip-appearance';
import type { PlannedStop } from '../trips/unsent-records';

/** The ordered stops of a trip that is not saved yet. */
export function DraftStopsField({ control }: { control: Control<TripInput, unknown, TripValues> }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const color = useTheme().colors.transport;
  const {
    field: { value: stops, onChange },
    fieldState,
    formState,
  } = useController({ control, name: 'stops' });
  const customerId = useWatch({ control, name: 'customerId' });
  const suggestion = useMemo(() => suggestShorterOrder(stops), [stops]);
  const layers = useMemo(
    () => ({
      markers: buildStopMarkers(t, stops),
      polylines: [{ id: 'plan', color, isDashed: true, coordinates: stops }],
    }),
    [t, color, stops],
  );

  const openStopForm = (stop?: PlannedStop) => {
    const onSave = (saved: PlannedStop) =>
      onChange(
        stop ? stops.map((other) => (other.id === stop.id ? saved : other)) : [...stops, saved],
      );
    const defaultCustomerId = stops.length === 0 ? customerId : null;
    useDraftStopStore.setState({ request: { stop, tripStops: stops, defaultCustomerId, onSave } });
    navigation.navigate('StopForm');
  };
  const changeWithUndo = (changedStops: PlannedStop[], message: string) => {
    onChange(changedStops);
    showSnackbar(message, { label: t('actions.undo'), onPress: () => onChange(stops) });
  };

  return (
    <>
      <SectionTitle title={t('fields.trip.stops')} />
      {stops.length > 0 && (
        <RowGroup>
          {stops.map((stop, index) => (
            <DraftStopRow
              key={stop.id}
              stop={stop}
              index={index}
              stopCount={stops.length}
              error={
                (
                  formState.errors.stops?.[index]?.customerId ??
                  formState.errors.stops?.[index]?.plotId
                )?.message
              }
              onEdit={() => openStopForm(stop)}
              onMove={(offset) => onChange(moveItem(stops, index, offset))}
              onRemove={() =>
                changeWithUndo(
                  stops.filter(({ id }) => id !== stop.id),
                  t('stops.removed'),
                )
              }
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('stops.addStop')}
        isDisabled={stops.length >= MAX_STOP_COUNT}
        onPress={openStopForm}
      />
      <FieldMessage error={fieldState.error?.message} />
      {suggestion && (
        <Notice
          color="transport"
          icon="git-compare-outline"
          message={t('planning.shorterOrder', {
            distance: formatDistance(formatter, suggestion.savingM),
          })}
          action={
            <Button
              variant="text"
              label={t('planning.reorder')}
              onPress={() => changeWithUndo(suggestion.stops, t('stops.reordered'))}
            />
          }
        />
      )}
      {stops.length > 1 && <RoutePreview layers={layers} />}
    </>
  );
}
