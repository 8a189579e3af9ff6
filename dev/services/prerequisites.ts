import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { PORT_OFFSETS } from './ports';
import { SetupError } from './processes';

const MIN_NODE_VERSION = 24;

async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is in use: stop that program, or set HEADLAND_PORT to another base port.`,
    );
  }
  await once(server.close(), 'close');
}

export async function checkPrerequisites(basePort: number): Promise<void> {
  if (Number.parseInt(process.versions.node) < MIN_NODE_VERSION) {
    throw new SetupError(
      `Node ${process.versions.node} is too old: install Node ${MIN_NODE_VERSION} or later.`,
    );
  }
  if (spawnSync('cargo', ['--version']).status !== 0) {
    throw new SetupError('cargo was not found: install Rust 1.95 or later from https://rustup.rs.');
  }
  await Promise.all(
    Object.values(PORT_OFFSETS).map((offset) => requireFreePort(basePort + offset)),
  );
}

export function getBasePort(): number {
  return Number(process.env.HEADLAND_PORT) || 8080;
}
