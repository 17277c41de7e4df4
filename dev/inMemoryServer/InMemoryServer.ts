import type { paths } from '../../src/data/api/schema.generated';
import type { Alarm, Message, SiteDetail } from '../../src/data/api/types';
import { buildUser } from './records';
import { Refusal } from './refusals';
import { addCoreRoutes } from './routes/core';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Content> = Content extends { content: { 'application/json': infer Json } } ? Json : void;
type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

interface RouteRequest<Body> {
  body: Body;
  path: Record<string, string>;
  query: URLSearchParams;
}

type Handler<Operation> = (
  request: RouteRequest<Operation extends { requestBody: infer Body } ? JsonOf<Body> : undefined>,
) => SuccessBody<Operation> | Promise<SuccessBody<Operation>>;

/** Stores records and returns scripted failures for the screen tests. It has none of the server's rules. */
export class InMemoryServer {
  token = 'test-token';
  user = buildUser();
  sites: SiteDetail[] = [];
  alarms: Alarm[] = [];
  messages: Message[] = [];
  /** Each request, as in `{ route: 'post /auth/code', body }`. */
  readonly requests: { route: string; body: unknown }[] = [];
  private readonly handlers = new Map<string, (request: RouteRequest<never>) => unknown>();
  private readonly failures = new Map<string, Error>();

  constructor(records: Partial<Pick<InMemoryServer, 'user' | 'sites' | 'alarms' | 'messages'>> = {}) {
    Object.assign(this, records);
    addCoreRoutes(this);
  }

  /** Adds or replaces a route. */
  handle<Path extends keyof paths, M extends Method>(
    method: M,
    path: Path,
    handler: Handler<paths[Path][M]>,
  ): void {
    this.handlers.set(`${method} ${path}`, handler);
  }

  /** Fails the next request to a route: a Refusal answers it, and any other error drops the connection. */
  failOnce(method: Method, path: keyof paths, error: Error): void {
    this.failures.set(`${method} ${path}`, error);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    try {
      const body = await this.dispatch(request);
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    } catch (error) {
      if (error instanceof Refusal) {
        return Response.json(error.body, { status: error.status });
      }
      throw error;
    }
  };

  private async dispatch(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    const target = `${request.method.toLowerCase()} ${url.pathname}`;
    // A literal route takes precedence over one with parameters.
    const route = this.handlers.has(target)
      ? target
      : [...this.handlers.keys()].find(key => matchRoute(key, target));
    if (!route) {
      throw new Refusal(404, 'not_found', `The in-memory server has no route for ${target}`);
    }
    const body =
      request.headers.get('Content-Type') === 'application/json' ? await request.json() : undefined;
    this.requests.push({ route, body });
    const failure = this.failures.get(route);
    if (failure) {
      this.failures.delete(route);
      throw failure;
    }
    const path = matchRoute(route, target)?.groups ?? {};
    return this.handlers.get(route)!({ body: body as never, path, query: url.searchParams });
  }
}

function matchRoute(route: string, target: string): RegExpExecArray | null {
  return new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(target);
}
