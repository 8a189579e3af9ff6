import { updateCompany } from '@/core/api';

import type { DemoEstate } from './estate';
import type { DemoDevice } from './iot-devices';
import { addExcursion, createDailyCycle, createDrift, createMachine } from './iot-signals';
import { type Member, registerCompany } from '../services/accounts';

function buildLineMachine(
  name: string,
  groupName: string,
  seed: number,
  piecesPerHour: number,
): DemoDevice {
  const { getState, createCounter } = createMachine(seed, 2.5);
  return {
    fields: { name, groupName, type: 'machine' },
    metrics: [
      { metric: 'running', unit: '', getValue: getState },
      { metric: 'piece_count', unit: '', getValue: createCounter(piecesPerHour) },
    ],
  };
}

export const FACTORY_DEVICES: DemoDevice[] = [
  buildLineMachine('Filler', 'Bottling line', 51, 2400),
  buildLineMachine('Labeller', 'Bottling line', 52, 2350),
  buildLineMachine('Case packer', 'Packing', 53, 390),
  buildLineMachine('Palletiser', 'Packing', 54, 8),
  {
    fields: {
      name: 'Compressor',
      type: 'machine',
      groupName: 'Utilities',
      thresholds: [
        { metric: 'vibration', unit: 'mm/s', max: 4.5 },
        { metric: 'pressure', unit: 'bar', min: 6 },
      ],
    },
    metrics: [
      {
        metric: 'vibration',
        unit: 'mm/s',
        getValue: addExcursion(createDrift(55, 2.6, 0.5), {
          peakHours: 2,
          widthHours: 8,
          height: 2.8,
        }),
      },
      { metric: 'pressure', unit: 'bar', getValue: createDrift(56, 7.2, 0.6) },
    ],
  },
  {
    fields: { name: 'Main meter', type: 'machine', groupName: 'Utilities' },
    metrics: [
      { metric: 'power', unit: 'kW', getValue: createDailyCycle(57, 84, 9) },
      { metric: 'energy', unit: 'kWh', getValue: createMachine(57, 0).createCounter(93) },
    ],
  },
  {
    fields: {
      name: 'Rinse water',
      type: 'tank',
      groupName: 'Utilities',
      thresholds: [{ metric: 'level', unit: '%', min: 20 }],
    },
    metrics: [
      { metric: 'level', unit: '%', getValue: createDrift(58, 64, 25) },
      { metric: 'flow_total', unit: 'L', getValue: createMachine(51, 2.5).createCounter(620) },
    ],
  },
];

/** Creates the demo administrator's second company, which uses IoT alone. */
export async function createFactory({ site, members }: DemoEstate): Promise<Member> {
  const admin = await registerCompany(members.admin, {
    name: 'Riverside Bottling',
    sector: 'industry',
    country: site.country,
    timeZone: site.timeZone,
  });
  await updateCompany(admin.companyId, { modules: ['iot'] }, admin.api);
  return admin;
}
