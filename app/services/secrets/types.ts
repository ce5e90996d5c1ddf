// A place for tokens, apart from ordinary storage. Keys use letters, digits, ".", "-" and "_".
export interface Secrets {
  /** Null means that nothing was saved. A failed read rejects. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
