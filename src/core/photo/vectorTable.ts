export const ROWS_PER_CHUNK = 1024;

/**
 * The saved photos' vectors, in chunks that a scan reads in place. A photo keeps its row until it is forgotten, so
 * the table may change while a scan is under way.
 */
export class VectorTable {
  readonly chunks: Uint8Array[] = [];
  /** The image in each row, or null where the row is free. */
  readonly imageIds: (string | null)[] = [];
  private readonly rows = new Map<string, number>();
  private readonly freeRows: number[] = [];

  constructor(private readonly vectorBytes: number) {}

  remember(imageIds: string[], vectors: Uint8Array): void {
    const size = this.vectorBytes;
    if (vectors.length !== imageIds.length * size) throw new RangeError(`Each vector must have ${size} bytes.`);
    imageIds.forEach((imageId, index) => {
      const row = this.rows.get(imageId) ?? this.freeRows.pop() ?? this.imageIds.length;
      this.rows.set(imageId, row);
      this.imageIds[row] = imageId;
      const chunk = (this.chunks[Math.floor(row / ROWS_PER_CHUNK)] ??= new Uint8Array(ROWS_PER_CHUNK * size));
      chunk.set(vectors.subarray(index * size, (index + 1) * size), (row % ROWS_PER_CHUNK) * size);
    });
  }

  forget(imageIds: string[]): void {
    for (const imageId of imageIds) {
      const row = this.rows.get(imageId);
      if (row === undefined) continue;
      this.rows.delete(imageId);
      this.imageIds[row] = null;
      this.freeRows.push(row);
    }
  }
}
