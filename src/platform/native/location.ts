import * as Location from 'expo-location';

import type { LocationService } from '..';

export const location: LocationService = {
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return null;
    }
    // Rejects when location services are switched off.
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    }).catch(() => null);
    return position && { lat: position.coords.latitude, lon: position.coords.longitude };
  },
};
