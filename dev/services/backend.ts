import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { ensureDatabase, getDatabaseUrl } from './database';
import { getLocalUrl, PORT_OFFSETS } from './ports';
import {
  CACHE_DIRECTORY,
  PROJECT_DIRECTORY,
  startProcess,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from './processes';
import { startWeatherStandIn } from '../weather';

interface BackendOptions {
  basePort: number;
  databaseName: string;
  /** The machine's address on the local network, to serve a phone. Defaults to loopback only. */
  networkAddress?: string;
  /** A built `headland-server`. Defaults to `HEADLAND_SERVER_BINARY`, or else a fresh debug build. */
  serverBinary?: string;
  onMail?(recipient: string, subject: string): void;
}

async function buildServer(): Promise<string> {
  await waitForSuccess(
    startProcess('cargo', ['build', '--locked', '--manifest-path', 'server/Cargo.toml']),
  );
  return path.resolve(
    PROJECT_DIRECTORY,
    process.env.CARGO_TARGET_DIR ?? 'server/target',
    'debug/headland-server',
  );
}

/** Starts the ordinary server with a local mail inbox and the weather stand-in. Resolves to its stop function. */
export async function startBackend({
  basePort,
  databaseName,
  networkAddress,
  serverBinary = process.env.HEADLAND_SERVER_BINARY,
  onMail,
}: BackendOptions): Promise<() => Promise<void>> {
  await ensureDatabase(databaseName);
  const binary = serverBinary ?? (await buildServer());

  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: '127.0.0.1',
    smtp: basePort + PORT_OFFSETS.smtp,
    webIp: '127.0.0.1',
    web: basePort + PORT_OFFSETS.inbox,
    silent: true,
  });
  const { smtp } = await inbox.start();
  smtp.on('new', (mail) => onMail?.(mail.to[0]?.address ?? '', mail.subject));
  const weather = await startWeatherStandIn(basePort + PORT_OFFSETS.weather);

  const dataDirectory = path.join(CACHE_DIRECTORY, databaseName);
  mkdirSync(dataDirectory, { recursive: true });
  const apiPort = basePort + PORT_OFFSETS.api;
  const previewUrl = getLocalUrl(basePort, 'preview');
  const server = startProcess(binary, [], {
    stdio: ['ignore', openSync(path.join(dataDirectory, 'server.log'), 'w'), 'inherit'],
    env: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      BIND_ADDRESS: `${networkAddress ? '0.0.0.0' : '127.0.0.1'}:${apiPort}`,
      PUBLIC_URL: `http://${networkAddress ?? '127.0.0.1'}:${apiPort}`,
      APP_LINK_PREFIX: process.env.APP_LINK_PREFIX ?? `${previewUrl}/`,
      CORS_ORIGINS: `${previewUrl},${previewUrl.replace('127.0.0.1', 'localhost')}`,
      SMTP_URL: `smtp://127.0.0.1:${basePort + PORT_OFFSETS.smtp}`,
      MAIL_FROM: 'Headland <no-reply@headland.example>',
      WEATHER_FORECAST_URL: weather.forecastUrl,
      WEATHER_ARCHIVE_URL: weather.archiveUrl,
      UPLOAD_DIRECTORY: path.join(dataDirectory, 'uploads'),
    },
  });
  await waitForUrl(`${getLocalUrl(basePort, 'api')}/health/ready`, server);

  return async () => {
    await stopProcess(server);
    await Promise.all([inbox.stop(), weather.close()]);
  };
}
