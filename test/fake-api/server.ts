import { AxiosError } from 'axios';

import { httpClient } from '@/lib/api/client';

import { buildHome, buildProfile } from './factories';
import { FakeSocket } from './socket';

/** Throw it from a route to answer with a problem response. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly errors = [],
  ) {}
}

type FakeRequest = { params: Record<string, string>; query; body; accessToken?: string };

/** An in-memory API behind the real axios client. A route that no test defined answers 501. */
export class FakeApi {
  profile;
  home = buildHome();
  readonly requests = [];
  private routes = [];
  private tokenCount = 0;

  constructor(access = 'resident') {
    this.profile = buildProfile(access);
    this.on('GET /me', () => this.profile);
    this.on('GET /home', () => this.home);
    this.on('GET /incoming-call', () => ({}));
    this.on('GET /complexes/:id/buildings', () => ({ items: ['101', '102'] }));
    this.on('POST /auth/refresh', () => this.issueTokens());
    httpClient.defaults.adapter = (config) => this.serveRequest(config);
    FakeSocket.install();
  }

  /** Defines a route such as `POST /notices/:id/read`. A later definition replaces an earlier one. */
  on(route: string, respond: (request: FakeRequest) => unknown) {
    this.routes.unshift({ route, pattern: new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`), respond });
    return this;
  }

  /** The requests that the definition of `route` has served. */
  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Sends a live event to the app. Wrap the call in `act`. */
  publishEvent(topic: string, data?: unknown) {
    FakeSocket.latest.onmessage({ data: JSON.stringify({ topic, data }) });
  }

  issueTokens(lifetimeSeconds = 900) {
    const claims = { exp: Math.floor(Date.now() / 1000) + lifetimeSeconds, jti: ++this.tokenCount };
    return {
      accessToken: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`,
      refreshToken: `refresh-${this.tokenCount}`,
    };
  }

  private async serveRequest(config) {
    const line = `${config.method.toUpperCase()} ${config.url}`;
    const match = this.routes.find(({ pattern }) => pattern.test(line));
    const request = {
      route: match?.route ?? line,
      params: match?.pattern.exec(line).groups ?? {},
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      accessToken: config.headers.Authorization?.replace('Bearer ', ''),
    };
    this.requests.push(request);
    try {
      if (!match) throw new Refusal(501, 'internal');
      const result = await match.respond(request);
      return { status: 200, data: result === undefined ? '' : JSON.stringify(result), headers: {}, config };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw new AxiosError(error.code, 'ERR_BAD_RESPONSE', config, null, {
        status: error.status,
        data: { ...error },
        config,
      });
    }
  }
}
