import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Account } from "../api/account";
import type { SignInResponse } from "../api/auth";
import { fetchAccount } from "../client/accountRequests";
import {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
} from "../client/apiClient";
import { createGuestToken } from "../client/authRequests";
import type { Entitlement } from "../plans/entitlement";
import type { DocumentStore } from "../storage/documentStore";
import { isCorruptionError } from "../storage/storageError";
import type { TabCoordinator } from "../storage/tabCoordinator";
import { GUEST_NAMESPACE } from "../sync/namespaces";
import type { LengthUnit } from "../units/lengthUnit";
import { RevocationQueue } from "./revocationQueue";
import {
  buildUserSession,
  findMostUsedWorkspaceId,
  mergeAccount,
  mergeEntitlement,
  type Session,
  type StoredSession,
  storedSessionSchema,
  type UserSession,
} from "./session";
import type { TokenStore } from "./tokenStore";

const SESSION_KEY = "session";
const GUEST_TOKEN_KEY = "token.guest";

interface SessionState {
  /** Null before the first sign-in or "Try once", and after a sign-out. */
  session: Session | null;
  /** The user's token; null for every other kind of session. */
  token: string | null;
  /** Whether the stored session was found corrupt. The records of its user or guest are intact. */
  wasCorrupt: boolean;
}

interface SessionStoreOptions
  extends Pick<ApiClientOptions, "baseUrl" | "adapter"> {
  documents: DocumentStore;
  tokenStore: TokenStore;
  tabs: TabCoordinator;
}

/** One key per user, so that a kill during sign-in cannot pair a session with another user's token. */
function getTokenKey({ user }: Account): string {
  return `token.${user.id}`;
}

/** The device's session with its cached account, and the API client that carries its token. */
export class SessionStore {
  readonly apiClient: ApiClient;
  readonly revocations: RevocationQueue;
  readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({
    session: null,
    token: null,
    wasCorrupt: false,
  }));
  private readonly options: SessionStoreOptions;
  private readonly mutex = new Mutex();
  private readonly guestTokenMutex = new Mutex();

  private constructor(options: SessionStoreOptions) {
    this.options = options;
    this.apiClient = createApiClient({
      baseUrl: options.baseUrl,
      adapter: options.adapter,
      getToken: () => this.state.getState().token,
      onUnauthorized: () => void this.expireSession(),
    });
    this.revocations = new RevocationQueue(options.tokenStore, this.apiClient);
  }

  static async open(options: SessionStoreOptions): Promise<SessionStore> {
    const store = new SessionStore(options);
    await store.reloadState();
    return store;
  }

  /** Returns null unless a user is signed in. */
  getAccount(): Account | null {
    const { session } = this.state.getState();
    return session?.kind === "user" ? session.account : null;
  }

  /** Returns the device's guest token, which the server issues on the first call. It outlives a sign-in. */
  getGuestToken(): Promise<string> {
    const { tokenStore } = this.options;
    return this.guestTokenMutex.runExclusive(async () => {
      const storedToken = await tokenStore.readToken(GUEST_TOKEN_KEY);
      if (storedToken) return storedToken;

      const token = await createGuestToken(this.apiClient);
      await tokenStore.writeToken(GUEST_TOKEN_KEY, token);
      return token;
    });
  }

  /** Applies the session changes of the website's other tabs. Returns the function that unsubscribes. */
  subscribeToOtherTabs(): () => void {
    return this.options.tabs.subscribeToChanges(
      SESSION_KEY,
      () => void this.reloadState(),
    );
  }

  private reloadState(): Promise<void> {
    const { documents, tokenStore } = this.options;
    return this.mutex.runExclusive(async () => {
      const session = await documents
        .readValidDocument(SESSION_KEY, storedSessionSchema)
        .catch((error: unknown) => {
          if (!isCorruptionError(error)) throw error;
          this.state.setState({ wasCorrupt: true });
          return null;
        });
      if (session?.kind !== "user") {
        this.state.setState({ session, token: null });
        return;
      }
      const token = await tokenStore.readToken(getTokenKey(session.account));
      this.state.setState({
        session: token ? session : { ...session, kind: "expired" },
        token,
      });
    });
  }

  saveGuestSession(defaultUnit?: LengthUnit): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.writeSession({ kind: "guest", defaultUnit }, null),
    );
  }

  startUserSession({
    account,
    token,
  }: Pick<SignInResponse, "account" | "token">): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspaceId = await this.findInitialWorkspaceId(account);
      await this.options.tokenStore.writeToken(getTokenKey(account), token);
      await this.writeSession(buildUserSession(account, workspaceId), token);
    });
  }

  /** Returns the workspace that was open when the session expired, that receives a guest's work, or that is used most. */
  private async findInitialWorkspaceId(account: Account): Promise<string> {
    const { session } = this.state.getState();
    if (
      session?.kind === "expired" &&
      session.account.user.id === account.user.id
    )
      return session.workspaceId;

    const guestKeys = await this.options.documents.listDocumentKeys(
      `${GUEST_NAMESPACE}/`,
    );
    return guestKeys.length > 0
      ? account.ownWorkspaceId
      : findMostUsedWorkspaceId(account);
  }

  /** Removes the session and its token from this device. */
  clearSession(): Promise<void> {
    const { documents, tokenStore, tabs } = this.options;
    return this.mutex.runExclusive(async () => {
      const account = this.getAccount();
      if (account) await tokenStore.removeToken(getTokenKey(account));
      await documents.removeDocument(SESSION_KEY);
      this.state.setState({ session: null, token: null });
      tabs.publishChange(SESSION_KEY);
    });
  }

  async refreshAccount(): Promise<void> {
    await this.saveAccount(await fetchAccount(this.apiClient));
  }

  saveAccount(receivedAccount: Account): Promise<void> {
    return this.updateUserSession(({ account, workspaceId }) =>
      buildUserSession(mergeAccount(account, receivedAccount), workspaceId),
    );
  }

  saveEntitlement(entitlement: Entitlement): Promise<void> {
    return this.updateUserSession(({ account, workspaceId }) =>
      buildUserSession(mergeEntitlement(account, entitlement), workspaceId),
    );
  }

  selectWorkspace(workspaceId: string): Promise<void> {
    return this.updateUserSession(({ account }) =>
      buildUserSession(account, workspaceId),
    );
  }

  /** Does nothing once the user's session has ended. */
  private updateUserSession(
    update: (session: UserSession) => UserSession,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { session, token } = this.state.getState();
      if (session?.kind === "user")
        await this.writeSession(update(session), token);
    });
  }

  private expireSession(): Promise<void> {
    const refusedToken = this.state.getState().token;
    return this.mutex.runExclusive(async () => {
      const { session, token } = this.state.getState();
      if (session?.kind !== "user" || token !== refusedToken) return;

      this.state.setState({
        session: { ...session, kind: "expired" },
        token: null,
      });
      await this.options.tokenStore.removeToken(getTokenKey(session.account));
    });
  }

  private async writeSession(
    session: StoredSession,
    token: string | null,
  ): Promise<void> {
    await this.options.documents.writeDocument(SESSION_KEY, session);
    this.state.setState({ session, token });
    this.options.tabs.publishChange(SESSION_KEY);
  }
}
