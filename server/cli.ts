#!/usr/bin/env node
// The `deaf-quran` command.
import { fileURLToPath } from 'node:url';

import { program } from 'commander';

import { run } from './commands/run';

const distDir = fileURLToPath(new URL('.', import.meta.url));

program.command('demo').action(() => run('demo', distDir));
program.command('serve').action(() => run('serve', distDir));
await program.parseAsync();
