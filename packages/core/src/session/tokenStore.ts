/** The device's storage for session tokens. A key contains only letters, digits, "." and "-". */
export interface TokenStore {
  readToken(key: string): Promise<string | null>;
  writeToken(key: string, token: string): Promise<void>;
  removeToken(key: string): Promise<void>;
}
