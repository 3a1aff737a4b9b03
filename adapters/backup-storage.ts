/** A new file that is written sequentially. Await each call before the next. */
export interface BackupWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Closes the file. Rejects unless every written byte is stored. */
  commit(): Promise<void>;
  /** Closes and deletes the file. Can follow a rejected `commit`. */
  discard(): Promise<void>;
}

/** Random access to an existing file. Await each call before the next. */
export interface BackupReader {
  /** File size in bytes. */
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Releases the file, and deletes a temporary copy but never the user's original. */
  close(): Promise<void>;
}

/** Files outside the app, chosen in the system's pickers. A cancelled picker resolves to null. */
export interface BackupStorage {
  /** Asks for a directory and creates `fileName` in it. */
  createFile(fileName: string): Promise<BackupWriter | null>;
  pickFile(): Promise<BackupReader | null>;
}
