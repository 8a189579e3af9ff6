/** `npm run dev`: starts the backend, Expo for a phone and the browser preview. */

import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import qrcode from 'qrcode-terminal';

import { seedDemo } from './demo';
import { DEMO_PEOPLE } from './demo/people';
import { startBackend } from './services/backend';
import { dropDatabase, isDatabaseSeeded, markDatabaseSeeded } from './services/database';
import { getLocalUrl, PORT_OFFSETS } from './services/ports';
import { checkPrerequisites, getBasePort } from './services/prerequisites';
import { SetupError, startExpo, waitForUrl } from './services/processes';
import { startSensorSimulator } from './simulators/sensors';
import { startTruckSimulator } from './simulators/trucks';

const basePort = getBasePort();
const databaseName = `headland_dev_${basePort}`;

function findNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    process.env.HEADLAND_HOST ??
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address
  );
}

async function startBundlers(networkAddress: string | undefined): Promise<void> {
  const preview = startExpo(
    ['start', 'dev/preview', '--port', String(basePort + PORT_OFFSETS.preview)],
    { REACT_NATIVE_PACKAGER_HOSTNAME: '127.0.0.1' },
  );
  await waitForUrl(`${getLocalUrl(basePort, 'preview')}/status`, preview);
  if (networkAddress) {
    const phone = startExpo(['start', '--port', String(basePort + PORT_OFFSETS.phone)], {
      EXPO_PUBLIC_API_URL: `http://${networkAddress}:${basePort + PORT_OFFSETS.api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: networkAddress,
    });
    await waitForUrl(`${getLocalUrl(basePort, 'phone')}/status`, phone);
  }
}

function printAddresses(networkAddress: string | undefined): void {
  const printLine = (label: string, value: string) => console.log(`  ${label.padEnd(18)}${value}`);
  console.log('\nHeadland is running. Ctrl-C stops it.\n');
  if (networkAddress) {
    const phoneUrl = `exp://${networkAddress}:${basePort + PORT_OFFSETS.phone}`;
    qrcode.generate(phoneUrl, { small: true });
    printLine('Phone (Expo Go)', phoneUrl);
  }
  printLine('Browser preview', getLocalUrl(basePort, 'preview'));
  printLine('API', getLocalUrl(basePort, 'api'));
  printLine('Mail inbox', getLocalUrl(basePort, 'inbox'));
  printLine('Server log', `.cache/${databaseName}/server.log`);
  console.log('\nTest logins; each sign-in code is printed here:\n');
  Object.entries(DEMO_PEOPLE).forEach(([role, { email }]) => printLine(role, email));
  console.log();
}

async function startDevelopment(): Promise<void> {
  const { values: options } = parseArgs({
    allowNegative: true,
    options: {
      phone: { type: 'boolean', default: true },
      reset: { type: 'boolean', default: false },
    },
  });
  await checkPrerequisites(basePort);
  const networkAddress = options.phone ? (findNetworkAddress() ?? '127.0.0.1') : undefined;

  let isRunning = false;
  const isSeeded = !options.reset && (await isDatabaseSeeded(databaseName));
  if (!isSeeded) {
    await dropDatabase(databaseName);
  }
  await startBackend({
    basePort,
    databaseName,
    networkAddress,
    onMail: (recipient, subject) => isRunning && console.log(`Mail to ${recipient}: ${subject}`),
  });
  if (!isSeeded) {
    console.log('Creating the demo company…');
    await seedDemo(basePort);
    await markDatabaseSeeded(databaseName);
  }
  await Promise.all([startSensorSimulator(basePort), startTruckSimulator(basePort)]);
  isRunning = true;
  await startBundlers(networkAddress);
  printAddresses(networkAddress);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}

startDevelopment().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
