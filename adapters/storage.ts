import type { SQLiteDatabase } from 'expo-sqlite';

export type SqliteClient = Pick<SQLiteDatabase, 'prepareSync' | 'execSync' | 'closeSync'>;

/** One SQLite file per account. */
export interface SqliteFiles {
  openClient(accountId: string): Promise<SqliteClient>;
  /** The account's client must be closed first. Does nothing when the file is missing. */
  deleteDatabase(accountId: string): Promise<void>;
}

/**
 * Files under the app's document directory. Every path is relative and `/`-separated,
 * because the absolute path changes when iOS updates the app.
 * A write creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  hasFile(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns the names of the directory's files and subdirectories, or none when it is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes what the printer and the pickers left in the cache directory. */
  clearCache(): Promise<void>;
  /** Returns the value to append to a `FormData` to upload the file. */
  createUploadPart(path: string, mimeType: string): Promise<Blob>;
}

/** Settings and queues that live outside the account's database. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The session token, in the phone's secure storage. A read can fail while the phone is locked. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
