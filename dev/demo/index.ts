import { createEstate, type DemoEstate } from './estate';
import { seedTasks } from './tasks';
import { seedVineyard } from './vineyard';

/** In dependency order. A seeder finds earlier records through the API. */
const SEEDERS = [seedVineyard, seedTasks];

export async function seedDemo(basePort: number): Promise<DemoEstate> {
  const estate = await createEstate(basePort);
  for (const seed of SEEDERS) {
    await seed(estate);
  }
  return estate;
}
