import { type AxiosAdapter, AxiosError } from "axios";
import type { Account } from "../api/account";
import { ERROR_STATUSES, type ErrorCode } from "../api/errors";
import { FakeSyncServer } from "./fakeSyncServer";

export const USER_TOKEN = "user-token";

interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | number>;
  body: Record<string, unknown>;
  token: string | undefined;
}

interface FakeResponse {
  /** The default is 200. */
  status?: number;
  body?: unknown;
}

type RouteHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

/** An in-memory API behind an axios adapter. A route is written as "GET /workspaces/:workspaceId/team". */
export class FakeServer {
  /** The one account, which every sign-in opens. */
  account: Account;
  /** When false, every request fails without a response. */
  isReachable = true;
  readonly sync: FakeSyncServer;
  private readonly requests: FakeRequest[] = [];
  private readonly handlers: Record<string, RouteHandler> = {
    "POST /auth/guest": () => ({
      body: { token: "guest-token", anonymousTrialUsed: false },
    }),
    "GET /auth/providers": () => ({ body: { providers: [] } }),
    "POST /auth/code": () => ({ status: 204 }),
    "POST /auth/verify": () => this.buildSignInResponse(),
    "POST /auth/oauth": () => this.buildSignInResponse(),
    "POST /auth/sign-out": () => ({ status: 204 }),
    "GET /me": () => ({ body: this.account }),
    "PATCH /me": ({ body }) => {
      this.account = {
        ...this.account,
        user: { ...this.account.user, ...body },
      };
      return { body: this.account };
    },
    "POST /quota/consume": () => ({
      body: { entitlement: this.account.entitlement },
    }),
    "GET /workspaces/:workspaceId/team": () => {
      const { user, serverTime } = this.account;
      const member = {
        ...user,
        userId: user.id,
        role: "admin",
        joinedAt: serverTime,
      };
      return { body: { members: [member], invitations: [] } };
    },
  };

  constructor(account: Account) {
    this.account = account;
    this.sync = new FakeSyncServer(this);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable)
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const { status = 200, body = "" } = await this.handleRequest({
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      body: JSON.parse(config.data ?? "{}"),
      token: config.headers.Authorization?.toString().replace("Bearer ", ""),
    });
    const response = {
      status,
      statusText: "",
      data: body,
      headers: {},
      config,
    };
    if (status >= 400)
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    return response;
  };

  /** Adds or replaces a route. Without `handler`, it answers 204. */
  setHandler(
    route: string,
    handler: RouteHandler = () => ({ status: 204 }),
  ): void {
    this.handlers[route] = handler;
  }

  setError(route: string, code: ErrorCode, message: string = code): void {
    this.setHandler(route, () => ({
      status: ERROR_STATUSES[code],
      body: { error: { code, message } },
    }));
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    const route = Object.keys(this.handlers).find((candidate) =>
      matchesRoute(request, candidate),
    );
    if (route) return this.handlers[route](request);

    const message = `FakeServer has no handler for ${request.method} ${request.path}`;
    return { status: 404, body: { error: { code: "not_found", message } } };
  }

  private buildSignInResponse(): FakeResponse {
    return {
      body: {
        status: "signedIn",
        token: USER_TOKEN,
        account: this.account,
        isNewAccount: false,
      },
    };
  }
}

function matchesRoute({ method, path }: FakeRequest, route: string): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, "[^/]+")}$`).test(
    `${method} ${path}`,
  );
}
