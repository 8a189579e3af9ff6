import type { LocationService } from '@/platform';

export const location: LocationService = {
  getCurrentPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve(null),
      ),
    ),
};
