/** The app's private photo files, by relative name. */
export interface FileStore {
  /** Resolves once the bytes are safely stored. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when the file is absent. */
  read(name: string): Promise<Uint8Array>;
  exists(name: string): Promise<boolean>;
  /** Does nothing when the file is absent. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}
