import { Mutex } from "async-mutex";
import type { ApiClient } from "../client/apiClient";
import { hasErrorCode } from "../client/apiError";
import { revokeSession } from "../client/authRequests";
import type { TokenStore } from "./tokenStore";

const TOKENS_KEY = "token.signed-out";
const TOKEN_SEPARATOR = " ";

/** The tokens of sessions that have ended on this device and may still be valid on the server. */
export class RevocationQueue {
  private readonly tokenStore: TokenStore;
  private readonly client: ApiClient;
  private readonly mutex = new Mutex();

  constructor(tokenStore: TokenStore, client: ApiClient) {
    this.tokenStore = tokenStore;
    this.client = client;
  }

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  /** Rejects when the server gives no final answer. The remaining tokens stay in the queue. */
  async revokeTokens(): Promise<void> {
    for (const token of await this.readTokens()) {
      await revokeSession(this.client, token).catch((error: unknown) => {
        if (!hasErrorCode(error, "unauthorized")) throw error;
      });
      await this.updateTokens((tokens) =>
        tokens.filter((other) => other !== token),
      );
    }
  }

  private async readTokens(): Promise<string[]> {
    const text = await this.tokenStore.readToken(TOKENS_KEY);
    return text?.split(TOKEN_SEPARATOR) ?? [];
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const text = update(await this.readTokens()).join(TOKEN_SEPARATOR);
      if (text) await this.tokenStore.writeToken(TOKENS_KEY, text);
      else await this.tokenStore.removeToken(TOKENS_KEY);
    });
  }
}
