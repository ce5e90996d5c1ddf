// Argon2id password hashes, at the library's defaults (19 MiB, two passes).
import { hash } from '@node-rs/argon2';

/** Keyboards differ in how they compose the same letters. */
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalised(password));
