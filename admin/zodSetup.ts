// Runs before any schema is made: zod otherwise tries `new Function`, which the content policy forbids.
import { z } from 'zod';

z.config({ jitless: true });
