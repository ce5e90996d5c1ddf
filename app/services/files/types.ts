// Where downloaded videos are kept. Callers use bare names, so nothing stored depends on the app's folder.
export interface Fingerprint {
  sizeBytes: number;
  /** MD5 in lower-case hex. */
  checksum: string;
}

export interface Transfer {
  name: string;
  url: string;
  sizeBytes: number;
  /** While true, nothing may be fetched when the app is asleep and cannot see the network change. */
  needsWifi(): boolean;
  /** Stops the transfer, keeping what has arrived. */
  signal: AbortSignal;
  /** Counts from the start of the file, not of this transfer. */
  onProgress(bytes: number): void;
}

export interface OpenVideo {
  uri: string;
  close(): void;
}

/** A name is first a part, which grows, and then kept, which is all that can be played. */
export interface VideoFiles {
  /** True on iOS, where a Wi-Fi-only download sleeps with the app. */
  wifiOnlyNeedsAppOpen?: boolean;
  freeBytes(): Promise<number>;
  /** Every name that takes up space, as a part or kept. */
  names(): Promise<string[]>;
  /** How much of the part a new transfer need not fetch. */
  partBytes(name: string): Promise<number>;
  /** Fetches the rest of the part. Resolves when the response ends or the signal stops it. */
  transfer(transfer: Transfer): Promise<void>;
  /** Reads the kept file, or else the part. Null where there is neither. */
  fingerprint(name: string): Promise<Fingerprint | null>;
  keep(name: string): Promise<void>;
  /** Null where nothing is kept under this name. */
  keptBytes(name: string): Promise<number | null>;
  open(name: string): Promise<OpenVideo>;
  remove(name: string): Promise<void>;
}

/** Thrown where the platform says in so many words that storage is full. */
export class StorageFullError extends Error {}

/** Thrown by a browser that gives this page nowhere to keep files. */
export class NoStorageError extends Error {}
