import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { fitRegion, Icon, MapView, MyLocationButton } from '@/components';
import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapHandle, MapRegion } from '@/platform';
import { createStyles, radius, spacing } from '@/theme';

const PIN = <Icon name="radio-button-on" size={32} color="transport" />;
/** In a wider view, a pin is too imprecise to check, so the map zooms to it. */
const MAX_CHECKABLE_SPAN = 1;

function showsCoordinate(region: MapRegion, { lat, lon }: Coordinate): boolean {
  return (
    region.latSpan <= MAX_CHECKABLE_SPAN &&
    Math.abs(lat - region.lat) < region.latSpan / 2 &&
    Math.abs(lon - region.lon) < region.lonSpan / 2
  );
}

interface PinMapProps {
  pin: Coordinate | null;
  /** What the map shows while there is no pin. */
  surroundings: Coordinate[];
  onChange(pin: Coordinate): void;
}

export function PinMap({ pin, surroundings, onChange }: PinMapProps) {
  const t = useTranslate();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(() => fitRegion(pin ? [pin] : surroundings));
  const regionRef = useRef(initialRegion);

  const revealSubject = useEffectEvent(() => {
    if (!pin || !showsCoordinate(regionRef.current, pin)) {
      mapRef.current?.showRegion(fitRegion(pin ? [pin] : surroundings));
    }
  });
  useEffect(() => revealSubject(), [pin?.lat, pin?.lon, surroundings.length]);

  return (
    <View style={useStyles().frame}>
      <MapView
        ref={mapRef}
        label={t('stops.pinMap')}
        initialRegion={initialRegion}
        markers={
          pin
            ? [
                {
                  id: 'pin',
                  coordinate: pin,
                  label: t('stops.pin'),
                  content: PIN,
                  onDragEnd: onChange,
                },
              ]
            : []
        }
        onPress={onChange}
        onRegionChange={(region) => {
          regionRef.current = region;
        }}
      />
      <MyLocationButton onLocate={onChange} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
