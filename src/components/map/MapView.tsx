import { useState } from 'react';

import { useTranslate } from '@/core/i18n';
import { type Coordinate, type MapViewProps, usePlatform } from '@/platform';
import { showSnackbar } from '@/store';

import { CanvasMap } from './CanvasMap';
import { IconButton } from '../base/Button';

/** Google Maps where the build has a key, and a blank canvas otherwise. */
export function MapView(props: MapViewProps) {
  const PlatformMap = usePlatform().MapView ?? CanvasMap;
  return <PlatformMap {...props} />;
}

export function MyLocationButton({ onLocate }: { onLocate(coordinate: Coordinate): void }) {
  const t = useTranslate();
  const { location } = usePlatform();
  const [isLocating, setIsLocating] = useState(false);

  const locateUser = async () => {
    setIsLocating(true);
    const coordinate = await location.getCurrentPosition();
    setIsLocating(false);
    return coordinate ? onLocate(coordinate) : showSnackbar(t('map.locationUnavailable'));
  };

  return (
    <IconButton
      icon="locate-outline"
      label={t('map.myLocation')}
      isBusy={isLocating}
      onPress={locateUser}
    />
  );
}

interface SatelliteButtonProps {
  isSatellite: boolean;
  onChange(isSatellite: boolean): void;
}

/** Renders nothing on the blank canvas, which has no imagery. */
export function SatelliteButton({ isSatellite, onChange }: SatelliteButtonProps) {
  const t = useTranslate();
  return (
    usePlatform().MapView && (
      <IconButton
        icon={isSatellite ? 'map-outline' : 'earth-outline'}
        label={t(isSatellite ? 'map.showStreets' : 'map.showSatellite')}
        onPress={() => onChange(!isSatellite)}
      />
    )
  );
}
