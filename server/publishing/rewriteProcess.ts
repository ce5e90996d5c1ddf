// The child process that moves one file's index first, and tells its parent how that went.
import { moveIndexFirst } from './moveIndexFirst';

export type RewriteOutcome = { copied: boolean } | { failure: string; code?: string };

const [from = '', to = ''] = process.argv.slice(2);
// With its server gone, nobody wants the file.
process.on('disconnect', () => process.exit());

const outcome: RewriteOutcome = await moveIndexFirst(from, to).then(
  (copied) => ({ copied }),
  ({ message, code }: NodeJS.ErrnoException) => ({ failure: message, code }),
);
process.send?.(outcome, () => process.disconnect());
