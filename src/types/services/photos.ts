export interface Photos {
  deleteTemporaryFiles(): Promise<void>;
}

/** The 256 px thumbnails. Each path is relative to app storage. */
export interface Thumbnails {
  getUri(thumbnailPath: string): string;
  listPaths(): Promise<string[]>;
  /** Succeeds when the file is already missing. */
  remove(thumbnailPath: string): Promise<void>;
}
