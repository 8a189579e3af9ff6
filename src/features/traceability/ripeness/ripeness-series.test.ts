import { buildSample } from '@dev/fake-api/records/traceability';

import { listDailyMeans } from './ripeness-series';

test('samples of one day are averaged', () => {
  const samples = [20, 22, null].map((sugar) => buildSample({ date: '2026-08-12', sugar }));

  expect(listDailyMeans(samples, 'sugar', '2026-08-10')).toEqual([{ index: 2, value: 21 }]);
});
