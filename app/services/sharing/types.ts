// Hands the user a file to keep.
export interface Sharing {
  shareJson(fileName: string, text: string): Promise<void>;
  /** Removes the app's own copies of what was shared. */
  forget(): void;
}
