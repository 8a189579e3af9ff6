import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, use } from 'react';
import { Text } from 'react-native';

import { type MapHandle, type MapMarker, type MapViewProps, MarkerRedrawContext } from '..';
import { GoogleMap, hasGoogleMapsKey } from './GoogleMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createStub = (testID: string) =>
    function NativeViewStub({ ref, ...props }: { ref?: object }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createStub('map'),
    Marker: createStub('marker'),
    Polygon: createStub('polygon'),
    Polyline: createStub('polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

const coordinate = { lat: 41, lon: -7 };
const nativeCoordinate = { latitude: 41, longitude: -7 };
const marker: MapMarker = { id: 'pin', coordinate, label: 'Pin', content: <MarkerContent /> };

function MarkerContent() {
  return <Text onPress={use(MarkerRedrawContext) ?? undefined}>81</Text>;
}

async function renderMap(props: Partial<MapViewProps>) {
  await render(
    <GoogleMap label="Map" initialRegion={{ ...coordinate, latSpan: 1, lonSpan: 2 }} {...props} />,
  );
}

afterEach(() => {
  jest.useRealTimers();
});

test('a build without a key reports that it has none', () => {
  expect(hasGoogleMapsKey()).toBe(false);
});

test('a press on the map reports its coordinate', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  screen
    .getByTestId('map')
    .props.onPress({ nativeEvent: { action: 'press', coordinate: nativeCoordinate } });

  expect(onPress).toHaveBeenCalledWith(coordinate);
});

test.each(['marker-press', 'polygon-press'])('a %s is not a press on the map', async (action) => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  screen
    .getByTestId('map')
    .props.onPress({ nativeEvent: { action, coordinate: nativeCoordinate } });

  expect(onPress).not.toHaveBeenCalled();
});

test('a polygon handles its press and stops it from bubbling', async () => {
  const [onPress, stopPropagation] = [jest.fn(), jest.fn()];
  await renderMap({
    polygons: [
      { id: 'plot', outline: [coordinate], strokeColor: 'red', fillColor: 'red', onPress },
    ],
  });

  screen.getByTestId('polygon').props.onPress({ stopPropagation });

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(stopPropagation).toHaveBeenCalledTimes(1);
});

test('a dragged marker reports where it was dropped', async () => {
  const onDragEnd = jest.fn();
  await renderMap({ markers: [{ ...marker, onDragEnd }] });

  await fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: { coordinate: nativeCoordinate },
  });

  expect(onDragEnd).toHaveBeenCalledWith(coordinate);
});

test('a settled region is reported as a center and spans', async () => {
  const onRegionChange = jest.fn();
  await renderMap({ onRegionChange });

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    ...nativeCoordinate,
    latitudeDelta: 0.1,
    longitudeDelta: 0.2,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ ...coordinate, latSpan: 0.1, lonSpan: 0.2 });
});

describe('a drawn marker', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    await renderMap({ markers: [marker] });
    await act(() => jest.runOnlyPendingTimers());
  });

  test('is no longer redrawn on every frame', () => {
    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
  });

  test('is redrawn when its content requests it', async () => {
    await fireEvent.press(screen.getByText('81'));

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });

  test('is redrawn when its content changes size', async () => {
    await fireEvent(screen.getByText('81').parent!, 'layout');

    expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);
  });
});

test('a region that is requested early is shown once the map is ready', async () => {
  const ref = createRef<MapHandle>();
  await renderMap({ ref });
  await act(() => ref.current?.showRegion({ ...coordinate, latSpan: 3, lonSpan: 4 }));
  mockAnimateToRegion.mockClear();

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith({
    ...nativeCoordinate,
    latitudeDelta: 3,
    longitudeDelta: 4,
  });
});
