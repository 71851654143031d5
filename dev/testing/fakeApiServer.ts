import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { paths, Problem } from '../../src/types/api.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonResponse<Body> = { content: { 'application/json': Body } };

/** A route of the OpenAPI file, such as `GET /requests/{id}`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends object
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> =
  R extends `${infer M} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<M> & Method]
    : never;

type ResponseBody<R extends Route> = Operation<R> extends {
  responses:
    | { 200: JsonResponse<infer Body> }
    | { 201: JsonResponse<infer Body> };
}
  ? Body
  : undefined;

export interface RecordedCall<R extends Route = Route> {
  /** The `{id}` path parameter. */
  id: string | undefined;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: Operation<R> extends { requestBody: JsonResponse<infer Body> }
    ? Body
    : string;
}

type Responder<R extends Route> =
  | ResponseBody<R>
  | ((call: RecordedCall<R>) => ResponseBody<R> | Promise<ResponseBody<R>>);

type ProblemFixture = Pick<Problem, 'status' | 'code' | 'limit' | 'errors'>;

/** Thrown by a responder to answer with problem details. */
export class ProblemError extends Error {
  constructor(readonly problem: ProblemFixture) {
    super(problem.code);
  }
}

/** Serves fixtures on the API's routes. It implements no business rule. */
export interface FakeApiServer {
  url: string;
  httpServer: Server;
  setResponse<R extends Route>(route: R, responder: Responder<R>): void;
  setProblem(route: Route, problem: ProblemFixture): void;
  /** Receives calls to `route` and closes the connection without a response. */
  dropResponses(route: Route): void;
  /** Receives calls to `route` and never responds. */
  withholdResponses(route: Route): void;
  getCalls<R extends Route>(route: R): RecordedCall<R>[];
  setServerTime(instant: string): void;
  close(): Promise<void>;
}

type Handler = (call: RecordedCall, response: ServerResponse) => unknown;

export async function startFakeApiServer(): Promise<FakeApiServer> {
  const handlers = new Map<Route, Handler>();
  const calls: { route: Route; call: RecordedCall }[] = [];
  let clockOffsetMs = 0;

  const httpServer = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', 'http://localhost');
    const body = await text(request);
    const isJson = request.headers['content-type'] === 'application/json';
    const match = matchRoute(
      [...handlers.keys()],
      `${request.method} ${url.pathname}`,
    );
    // After a long render, the keep-alive timeout would reset a connection as it is reused.
    response.setHeader('Connection', 'close');
    response.setHeader(
      'X-Server-Time',
      new Date(Date.now() + clockOffsetMs).toISOString(),
    );
    if (!match) {
      sendJson(response, 404, { status: 404, code: 'not_found' });
      return;
    }
    const call = {
      id: match.id,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: isJson && body ? JSON.parse(body) : body,
    };
    calls.push({ route: match.route, call });
    try {
      await handlers.get(match.route)?.(call, response);
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      sendJson(response, error.problem.status, error.problem);
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    httpServer,
    setResponse(route, responder) {
      handlers.set(route, async (call, response) => {
        const body =
          responder instanceof Function
            ? await responder(call as never)
            : responder;
        sendJson(response, body === undefined ? 204 : 200, body);
      });
    },
    setProblem(route, problem) {
      handlers.set(route, (_call, response) =>
        sendJson(response, problem.status, problem),
      );
    },
    dropResponses(route) {
      handlers.set(route, (_call, response) => response.destroy());
    },
    withholdResponses(route) {
      handlers.set(route, () => {});
    },
    getCalls: route =>
      calls
        .filter(entry => entry.route === route)
        .map(entry => entry.call as never),
    setServerTime(instant) {
      clockOffsetMs = Date.parse(instant) - Date.now();
    },
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

/** A literal route wins over one with an `{id}` parameter. */
function matchRoute(
  routes: Route[],
  target: string,
): { route: Route; id?: string } | undefined {
  const matches = routes.flatMap(route => {
    const match = target.match(`^${route.replace('{id}', '([^/]+)')}$`);
    return match ? [{ route, id: match[1] }] : [];
  });
  return matches.find(({ id }) => id === undefined) ?? matches[0];
}

function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown,
): void {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}
