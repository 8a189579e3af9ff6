import { act, screen, waitFor } from '@testing-library/react-native';

import type { Plot } from '@/core/api';
import type { Coordinate, MapViewProps } from '@/platform';
import { buildPhenologyRecord, buildPlot } from '@dev/fake-api/records/vineyard';
import { fillField, pressControl, TestApp } from '@tests/render-app';
import { testPlatform } from '@tests/test-platform';

import { buildGeometry } from './geometry';

/** About 1.24 ha. */
const SQUARE: Coordinate[] = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.001 },
  { lat: 0.001, lon: 0.001 },
  { lat: 0.001, lon: 0 },
];

async function launchWithPlots(path: string, plots: Partial<Plot>[] = []) {
  const app = new TestApp();
  const MapView = jest.fn<null, [MapViewProps]>(() => null);
  app.api.addResource('/plots', buildPlot, plots);
  await app.launch({ path, platform: { MapView } });
  const getMap = () => MapView.mock.lastCall![0];
  const tapMap = async (coordinates: Coordinate[]) => {
    for (const coordinate of coordinates) {
      await act(() => getMap().onPress?.(coordinate));
    }
  };
  const savePlot = async (route: string) => {
    await pressControl('Save');
    await screen.findByText('Plot saved');
    return app.api.listRequests(route)[0]?.body;
  };
  const drawOutline = async (vertices: Coordinate[]) => {
    await pressControl(/^(Draw|Edit) outline/);
    await tapMap(vertices);
    await pressControl('Done');
  };
  return { app, getMap, tapMap, drawOutline, savePlot };
}

describe('plot list', () => {
  test('an empty list explains the first action', async () => {
    await launchWithPlots('plots');

    expect(await screen.findByText('Add your first plot')).toBeOnTheScreen();
  });

  test('the stage filter keeps the plots of one phase', async () => {
    await launchWithPlots('plots', [
      { name: 'Block A', currentStage: buildPhenologyRecord({ bbch: 79 }) },
      { name: 'Block B', currentStage: buildPhenologyRecord({ bbch: 81 }) },
    ]);

    await pressControl('Stage');
    await pressControl(/Ripening/, 'radio');

    expect(screen.getByText(/^Block/)).toHaveTextContent('Block B');
  });

  test('an export names the plots that the stage filter keeps', async () => {
    const app = new TestApp();
    const downloadFile = jest.fn(testPlatform.documents.downloadFile);
    app.api.addResource('/plots', buildPlot, [
      { id: 'plot-1', currentStage: buildPhenologyRecord({ bbch: 79 }) },
      { id: 'plot-2', currentStage: buildPhenologyRecord({ bbch: 81 }) },
    ]);
    await app.launch({
      path: 'plots',
      platform: { documents: { ...testPlatform.documents, downloadFile } },
    });
    await pressControl('Stage');
    await pressControl(/Ripening/, 'radio');

    await pressControl('More actions');
    await pressControl(/Export/);
    await pressControl('Share file');

    await waitFor(() => expect(downloadFile.mock.lastCall?.[0]).toContain('/plots?ids=plot-2&'));
  });

  test('pressing an outline on the map shows its plot', async () => {
    const geometry = buildGeometry([{ outline: SQUARE, holes: [] }]);
    const { getMap } = await launchWithPlots('plots', [{ geometry, lat: 0.0005, lon: 0.0005 }]);
    await pressControl('Map', 'radio');

    await act(() => getMap().polygons?.[0]?.onPress?.());

    expect(screen.getByRole('button', { name: /North Slope/ })).toBeOnTheScreen();
  });

  test('without Google Maps, a marker on the canvas shows its plot', async () => {
    const app = new TestApp();
    app.api.addResource('/plots', buildPlot, [{}]);
    await app.launch({ path: 'plots' });
    await pressControl('Map', 'radio');

    await pressControl('North Slope');

    expect(screen.getByText('Syrah · 8.4 ha')).toBeOnTheScreen();
  });

  test('the map clusters 2,000 plots into fewer than 100 markers', async () => {
    const plots = Array.from({ length: 2000 }, (_, index) => ({
      lat: 41 + (index % 50) * 0.003,
      lon: -7 + Math.floor(index / 50) * 0.004,
    }));
    const { getMap } = await launchWithPlots('plots', plots);

    await pressControl('Map', 'radio');

    const plotCounts = getMap().markers!.map(({ label }) => parseInt(label, 10) || 1);
    expect(plotCounts.length).toBeLessThan(100);
    expect(plotCounts.reduce((sum, count) => sum + count)).toBe(2000);
  });

  test('the comparison lists a plot without weather last', async () => {
    const season = {
      gdd: 0,
      daysAhead: null,
      gddDifference: null,
      rainMm: null,
      winklerIndex: null,
      huglinIndex: null,
      missingDayCount: 0,
    };
    await launchWithPlots('plots/compare', [
      { name: 'Block A' },
      { name: 'Block B', season },
      { name: 'Block C', season: { ...season, gdd: 900 } },
    ]);

    const names = (await screen.findAllByText(/^Block/)).map(({ props }) => props.children);

    expect(names).toEqual(['Block C', 'Block B', 'Block A']);
  });
});

describe('plot form', () => {
  test('a drawn outline is sent with its area', async () => {
    const { drawOutline, savePlot } = await launchWithPlots('plots/form');
    await fillField('Name', 'Quarry');

    await drawOutline(SQUARE);

    expect(await savePlot('POST /plots')).toMatchObject({
      name: 'Quarry',
      areaHa: 1.24,
      geometry: buildGeometry([{ outline: SQUARE, holes: [] }]),
    });
  });

  test('a typed area wins over the outline, with a hint when they differ', async () => {
    const { drawOutline } = await launchWithPlots('plots/form');
    await fillField('Area', '2');

    await drawOutline(SQUARE);

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('2');
    expect(screen.getByText(/The outline measures 1.24 ha/)).toBeOnTheScreen();
  });

  test('an outline that crosses itself cannot be confirmed', async () => {
    const { tapMap } = await launchWithPlots('plots/form');
    await pressControl('Draw outline');

    await tapMap([0, 1, 3, 2].map((index) => SQUARE[index]!));

    expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  describe('with a second ring', () => {
    /** Draws a square of a quarter of the area of `SQUARE`, centered `lonOffset` east of it. */
    async function drawSecondRing(lonOffset: number) {
      const ring = SQUARE.map(({ lat, lon }) => ({
        lat: 0.00025 + lat / 2,
        lon: 0.00025 + lon / 2 + lonOffset,
      }));
      const { tapMap, savePlot } = await launchWithPlots('plots/form');
      await fillField('Name', 'Quarry');
      await pressControl('Draw outline');
      await tapMap(SQUARE);
      await pressControl('Part or hole');
      await tapMap(ring);
      return { ring, savePlot };
    }

    test('a ring inside the outline is sent as a hole', async () => {
      const { ring, savePlot } = await drawSecondRing(0);

      await pressControl('Done');

      expect(await savePlot('POST /plots')).toMatchObject({
        areaHa: 0.93,
        geometry: buildGeometry([{ outline: SQUARE, holes: [ring] }]),
      });
    });

    test('a ring outside the outline is sent as another part', async () => {
      const { ring, savePlot } = await drawSecondRing(0.002);

      await pressControl('Done');

      expect(await savePlot('POST /plots')).toMatchObject({
        areaHa: 1.55,
        geometry: buildGeometry([SQUARE, ring].map((outline) => ({ outline, holes: [] }))),
      });
    });

    test('a ring across the outline cannot be confirmed', async () => {
      await drawSecondRing(0.0005);

      expect(screen.getByText(/This shape crosses another/)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
    });

    test('removing a hole restores the area', async () => {
      await drawSecondRing(0);

      await pressControl('Remove hole');

      expect(screen.getByText('1.24 ha')).toBeOnTheScreen();
    });
  });

  test('leaving the map with a dropped pin asks first', async () => {
    const { tapMap } = await launchWithPlots('plots/form');
    await pressControl('Drop a pin');
    await tapMap([{ lat: 41, lon: -7 }]);

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('going back from the map keeps what was typed', async () => {
    await launchWithPlots('plots/form');
    await fillField('Name', 'Quarry');
    await pressControl('Drop a pin');

    await pressControl('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Quarry');
  });

  test('a decimal comma before three digits is accepted in a coordinate', async () => {
    const { savePlot } = await launchWithPlots('plots/form?plotId=plot-1', [{ id: 'plot-1' }]);

    await fillField('Latitude', '41,185');

    expect(await savePlot('PATCH /plots/plot-1')).toEqual({ lat: 41.185 });
  });

  describe('with a plot of two parts', () => {
    const otherPart = { outline: SQUARE.map(({ lat, lon }) => ({ lat: lat + 1, lon })), holes: [] };
    const geometry = buildGeometry([{ outline: SQUARE, holes: [] }, otherPart]);
    const launchForm = () =>
      launchWithPlots('plots/form?plotId=plot-1', [
        { id: 'plot-1', geometry, areaHa: 2.4612, outlineAreaHa: 2.4612 },
      ]);

    test('choosing a suggested variety sends only the variety', async () => {
      const { savePlot } = await launchForm();

      await fillField('Variety', 'albarino');
      await pressControl('Albariño');

      expect(await savePlot('PATCH /plots/plot-1')).toEqual({ variety: 'Albariño' });
    });

    test('editing one part keeps the other and updates the area', async () => {
      const { drawOutline, savePlot } = await launchForm();
      const vertex = { lat: 0.0005, lon: -0.001 };

      await drawOutline([vertex]);

      expect(await savePlot('PATCH /plots/plot-1')).toEqual({
        areaHa: 3.09,
        geometry: buildGeometry([{ outline: [...SQUARE, vertex], holes: [] }, otherPart]),
      });
    });

    test('removing the outline clears the geometry', async () => {
      const { savePlot } = await launchForm();

      await pressControl('Remove outline');

      expect(await savePlot('PATCH /plots/plot-1')).toMatchObject({ geometry: null });
    });

    test('a refused outline shows the reason', async () => {
      const { app, drawOutline } = await launchForm();
      app.api.refuse('PATCH /plots/:id', {
        status: 422,
        code: 'validation_failed',
        errors: [{ field: 'geometry', code: 'overlapping_parts' }],
      });
      await drawOutline([{ lat: 0.0005, lon: -0.001 }]);

      await pressControl('Save');

      expect(await screen.findByText('Two parts of the outline overlap.')).toBeOnTheScreen();
    });
  });
});

describe('archive', () => {
  test('an archived plot leaves the list at once', async () => {
    const { app } = await launchWithPlots('plots', [{}]);
    await pressControl(/North Slope/);
    await app.setOffline(true);

    await pressControl('More actions');
    await pressControl(/Archive/);

    expect(await screen.findByText('Add your first plot')).toBeOnTheScreen();
  });

  test('an archived plot can be restored', async () => {
    const { app } = await launchWithPlots('plots/archived', [{ archived: true }]);

    await pressControl(/North Slope/);
    await pressControl('Restore plot');

    await waitFor(() =>
      expect(app.api.listRequests('PATCH /plots/:id')[0]?.body).toEqual({ archived: false }),
    );
  });
});
