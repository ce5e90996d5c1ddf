// What each kind of reference check is handed, and what it gives back.
export interface CaseResult {
  name: string;
  /** What differed from the expected answer. Absent when the case passed. */
  problem?: string;
}

/** Runs the cases that `dir` holds in one format. A folder without that format gives none. */
export type Check = (dir: string) => Promise<CaseResult[]>;
