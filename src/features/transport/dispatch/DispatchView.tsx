import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  contentWidthStyle,
  IconButton,
  Inline,
  ScrollContent,
  SegmentedControl,
  Skeleton,
  Stack,
  SyncBanner,
} from '@/components';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { TripList } from './TripList';
import { AddToFleetButton, FleetLists, type FleetKind } from '../fleet/FleetLists';
import { LiveMap } from '../live-map/LiveMap';
import { activeTripsQuery } from '../trips/trips.queries';

const VIEWS = ['map', 'list', 'fleet'] as const;

export type DispatchViewName = (typeof VIEWS)[number];

/** Opens on the map when a trip is in progress, and on the list otherwise. */
function useInitialView(): DispatchViewName | undefined {
  const [initialView, setInitialView] = useState<DispatchViewName>();
  const { data, error } = useCollection(activeTripsQuery, undefined, { isEnabled: !initialView });
  if (!initialView && (data || error)) {
    setInitialView(data?.length ? 'map' : 'list');
  }
  return initialView;
}

/** The managers' Trips tab. It has no title, so that the map can extend behind its controls. */
export function DispatchView() {
  const requestedView = useRouteParams<'Trips'>().view;
  const initialView = useInitialView();
  return <DispatchFrame view={VIEWS.find((view) => view === requestedView) ?? initialView} />;
}

const DispatchFrame = memo(function DispatchFrame({
  view,
}: {
  view: DispatchViewName | undefined;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isOverMap = useWindowDimensions().width < sizes.tabletWidth && view === 'map';
  const [fleetKind, setFleetKind] = useState<FleetKind>('vehicle');

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Stack
        style={[
          contentWidthStyle,
          styles.header,
          isOverMap && styles.floating,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <SyncBanner />
        <Inline gap="sm">
          <View style={[styles.switcher, isOverMap && styles.raised]}>
            <SegmentedControl
              options={VIEWS.map((value) => ({ value, label: t(`trips.views.${value}`) }))}
              value={view ?? null}
              onChange={(value) => navigation.navigate('Trips', { view: value })}
            />
          </View>
          {view === 'fleet' ? (
            <AddToFleetButton kind={fleetKind} />
          ) : (
            <IconButton
              variant="primary"
              icon="add"
              label={t('planning.newTrip')}
              onPress={() => navigation.navigate('TripForm')}
            />
          )}
        </Inline>
      </Stack>
      {view === 'map' && <LiveMap />}
      {view === 'list' && <TripList />}
      {view === 'fleet' && <FleetLists kind={fleetKind} onKindChange={setFleetKind} />}
      {!view && (
        <ScrollContent>
          <Skeleton blockHeights={[280]} rowCount={3} />
        </ScrollContent>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.md },
  floating: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  switcher: { flex: 1, borderRadius: radius.input },
  raised: { boxShadow: `0 2px 10px ${colors.shadow}` },
}));
