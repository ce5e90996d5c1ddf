// How a random value, such as a token or a user's id, is stored where it need only be recognised.
import { createHash } from 'node:crypto';

export const hashOf = (value: string) => createHash('sha256').update(value).digest('base64url');
