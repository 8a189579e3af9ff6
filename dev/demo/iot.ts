import { createDevice, listPlots, listVehicles } from '@/core/api';

import type { DemoEstate } from './estate';
import { createFactory, FACTORY_DEVICES } from './factory';
import { type DemoDevice, ESTATE_DEVICES } from './iot-devices';
import type { Member } from '../services/accounts';
import { initializeSensors } from '../simulators/sensors';

export async function seedIot(estate: DemoEstate): Promise<void> {
  const { manager } = estate.members;
  const plots = (await listPlots({}, manager.api)).items;
  const [vehicle] = (await listVehicles({}, manager.api)).items;
  const tokensByName: Record<string, string | undefined> = {};

  const createDevices = async (devices: DemoDevice[], member: Member) => {
    for (const { fields, plotName, isOnVehicle } of devices) {
      const link = isOnVehicle ? vehicle : plots.find(({ name }) => name === plotName);
      tokensByName[fields.name] = (
        await createDevice({ ...fields, linkId: link?.id }, member.api)
      ).token;
    }
  };
  await createDevices(ESTATE_DEVICES, manager);
  await createDevices(FACTORY_DEVICES, await createFactory(estate));
  await initializeSensors(estate.basePort, { tokensByName, longitude: estate.site.lon });
}
