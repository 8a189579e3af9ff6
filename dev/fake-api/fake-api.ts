import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';

import type { LiveEvent, Problem } from '@/core/api';

import type { FakeSocket, SocketHost } from './fake-socket';

export interface RecordedRequest {
  /** Method and path, such as `PATCH /tasks/1`. */
  route: string;
  /** The values of the `:name` segments of the matched pattern. */
  pathValues: string[];
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
}

type Handler = (request: RecordedRequest) => unknown;
type ProblemFields = Pick<Problem, 'status' | 'code' | 'errors'> & { row?: number };

class ProblemError extends Error {
  constructor(readonly problem: ProblemFields) {
    super(problem.code);
  }
}

function matchRoute(pattern: string, route: string): string[] | undefined {
  return new RegExp(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`).exec(route)?.slice(1);
}

function rejectRequest(problem: ProblemFields): never {
  throw new ProblemError(problem);
}

/**
 * An in-memory API for screen tests, as an axios adapter. It stores records and returns the
 * refusals that a test asks for; it does not repeat the server's rules. Other routes give 404.
 */
export class FakeApi implements SocketHost {
  readonly sockets = new Set<FakeSocket>();
  isOffline = false;
  private readonly requests: RecordedRequest[] = [];
  private handlers: { pattern: string; handle: Handler }[] = [];

  /** Answers `pattern`, such as `POST /trips/:id/start`. A later registration takes precedence. */
  respond<Body>(pattern: string, handle: (request: RecordedRequest) => Body | Promise<Body>): void {
    this.handlers.unshift({ pattern, handle });
  }

  /** Refuses `pattern` until the returned function is called. */
  refuse(pattern: string, problem: ProblemFields): () => void {
    const handler = { pattern, handle: () => rejectRequest(problem) };
    this.handlers.unshift(handler);
    return () => {
      this.handlers = this.handlers.filter((other) => other !== handler);
    };
  }

  /** Serves list, get, create, update and delete at `path`. Returns the live array of records. */
  addResource<Item extends { id: string }>(
    path: string,
    buildRecord: (fields: Partial<Item>) => Item,
    initialFields: Partial<Item>[] = [],
  ): Item[] {
    const records = initialFields.map((fields) => buildRecord(fields));
    const findRecord = ({ pathValues: [id] }: RecordedRequest) =>
      records.find((record) => record.id === id) ??
      rejectRequest({ status: 404, code: 'not_found' });

    this.respond(`GET ${path}`, ({ params }) => ({
      items: records.filter((record) =>
        Object.entries(record).every(
          ([field, value]) => params[field] === undefined || params[field] === value,
        ),
      ),
      nextCursor: null,
    }));
    this.respond(`GET ${path}/:id`, findRecord);
    this.respond(`POST ${path}`, ({ body }) => {
      records.push(buildRecord(body as Partial<Item>));
      return records.at(-1);
    });
    this.respond(`PATCH ${path}/:id`, (request) =>
      Object.assign(findRecord(request), request.body),
    );
    this.respond(
      `DELETE ${path}/:id`,
      (request) => void records.splice(records.indexOf(findRecord(request)), 1),
    );
    return records;
  }

  /** Returns the requests that reached the API and match `pattern`, oldest first. */
  listRequests(pattern: string): RecordedRequest[] {
    return this.requests.filter(({ route }) => matchRoute(pattern, route));
  }

  publishEvent(event: LiveEvent): void {
    this.sockets.forEach((socket) => socket.deliverEvent(event));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (this.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const handler = this.handlers.find(({ pattern }) => matchRoute(pattern, route));
    const request: RecordedRequest = {
      route,
      pathValues: (handler && matchRoute(handler.pattern, route)) ?? [],
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const response = { config, statusText: '', headers: { 'x-request-id': randomUUID() } };
    try {
      const body = await (handler
        ? handler.handle(request)
        : rejectRequest({ status: 404, code: 'not_found' }));
      return { ...response, status: 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, {
        ...response,
        status: error.problem.status,
        data: error.problem,
      });
    }
  };
}
