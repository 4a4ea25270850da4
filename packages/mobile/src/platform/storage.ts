// Persistent storage on the device.

/** Holds session tokens, readable by background tasks while the screen is locked. */
export interface SecureStorage {
  getSessionToken(): Promise<string | null>;
  setSessionToken(token: string): Promise<void>;
  removeSessionToken(): Promise<void>;
  /** The tokens of the sessions that have ended on this device but not yet on the server. */
  listSignedOutTokens(): Promise<string[]>;
  addSignedOutToken(token: string): Promise<void>;
  removeSignedOutToken(token: string): Promise<void>;
}

/** Unencrypted key-value storage, with the shape of redux-persist's `Storage`. */
export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
