// A local stand-in for the Open-Meteo forecast and archive endpoints.

import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import {
  getCoordinateKey,
  getDayWeather,
  validateOverride,
  type WeatherOverride,
} from './overrides';
import { type Endpoint, parseQuery } from './query';
import { buildReply } from './reply';

export type { FixedDay, WeatherOverride } from './overrides';

export interface WeatherStandIn {
  forecastUrl: string;
  archiveUrl: string;
  close(): Promise<void>;
}

interface JsonResponse {
  status: number;
  body: object;
}

type Overrides = Map<string, WeatherOverride>;

const HOST = '127.0.0.1';

function buildError(status: number, reason: string): JsonResponse {
  return { status, body: { error: true, reason } };
}

function serveWeather(endpoint: Endpoint, url: URL, overrides: Overrides): JsonResponse {
  const query = parseQuery(endpoint, url.searchParams, Date.now());
  const override = overrides.get(getCoordinateKey(query.coordinate));
  if (override?.errorStatus) {
    return buildError(override.errorStatus, 'errorStatus is set for this coordinate');
  }
  const body = buildReply(query, (day) => getDayWeather(query.coordinate, day, override));
  return { status: 200, body };
}

async function storeOverride(
  request: IncomingMessage,
  overrides: Overrides,
): Promise<JsonResponse> {
  const override = (await json(request)) as WeatherOverride;
  validateOverride(override);
  overrides.set(getCoordinateKey(override), override);
  return { status: 200, body: {} };
}

async function routeRequest(request: IncomingMessage, overrides: Overrides): Promise<JsonResponse> {
  const url = new URL(request.url ?? '/', `http://${HOST}`);
  const route = `${request.method ?? 'GET'} ${url.pathname}`;
  switch (route) {
    case 'GET /v1/forecast':
      return serveWeather('forecast', url, overrides);
    case 'GET /v1/archive':
      return serveWeather('archive', url, overrides);
    case 'PUT /control/weather':
      return storeOverride(request, overrides);
    default:
      return buildError(404, `no route matches ${route}`);
  }
}

/** Listens on the loopback interface. A `port` of 0 selects a free port. */
export async function startWeatherStandIn(port: number): Promise<WeatherStandIn> {
  const overrides: Overrides = new Map();
  const server = createServer((request, response) => {
    void routeRequest(request, overrides)
      .catch((error: unknown) => {
        const isBadRequest = error instanceof RangeError || error instanceof SyntaxError;
        return isBadRequest ? buildError(400, error.message) : buildError(500, String(error));
      })
      .then(({ status, body }) => {
        response.writeHead(status, { 'content-type': 'application/json; charset=utf-8' });
        response.end(JSON.stringify(body));
      });
  });
  await once(server.listen(port, HOST), 'listening');

  const origin = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  return {
    forecastUrl: `${origin}/v1/forecast`,
    archiveUrl: `${origin}/v1/archive`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
