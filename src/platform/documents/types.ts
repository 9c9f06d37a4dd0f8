import type { ByteSink, ByteSource } from '@/core/ports/bytes';

export interface PickedFiles {
  files: ByteSource[];
  /** Deletes the copies that the system made for the app. */
  release(): void;
}

/** A finished file that waits in the app's temporary storage. */
export interface OutgoingFile<Result> {
  result: Result;
  /** A download is "saved". A share sheet does not tell what the user did, so that is "unknown". */
  deliver(): Promise<'saved' | 'unknown'>;
}

export interface Documents {
  /** Null when the user cancels. A browser needs this called straight from a tap. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFiles | null>;
  /** Nothing is left behind when `write` fails. */
  prepareFile<Result>(
    name: string,
    mimeType: string,
    write: (sink: ByteSink) => Promise<Result>,
  ): Promise<OutgoingFile<Result>>;
  /** Removes files that were handed over long enough ago for the receiver to be done with them. */
  sweepOutgoing(): Promise<void>;
}
