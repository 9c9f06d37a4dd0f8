/** A file that is read in parts, so that its size never matters. */
export interface ByteSource {
  name: string;
  size: number;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A file that is written from start to end. Await each write before the next. */
export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
}

export interface OpenSink extends ByteSink {
  close(): Promise<void>;
}

/** A folder for automatic backups. It holds only files that this app wrote. */
export interface BackupFolder {
  /** Rejects when the folder is gone or closed to the app. */
  list(): Promise<string[]>;
  open(name: string): Promise<ByteSource>;
  create(name: string): Promise<OpenSink>;
  remove(name: string): Promise<void>;
}
