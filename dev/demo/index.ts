import { seedCustomers } from './customers';
import { createEstate, type DemoEstate } from './estate';
import { seedIot } from './iot';
import { seedMessages } from './messages';
import { seedTasks } from './tasks';
import { seedTraceability } from './traceability';
import { seedTransport } from './transport';
import { seedVineyard } from './vineyard';
import { seedWebsite } from './website';

/** In dependency order. A seeder finds earlier records through the API. */
const SEEDERS = [
  seedCustomers,
  seedVineyard,
  seedTasks,
  seedTransport,
  seedIot,
  seedWebsite,
  seedTraceability,
  seedMessages,
];

export async function seedDemo(basePort: number): Promise<DemoEstate> {
  const estate = await createEstate(basePort);
  for (const seed of SEEDERS) {
    await seed(estate);
  }
  return estate;
}
