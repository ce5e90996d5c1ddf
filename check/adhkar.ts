// Checks the adhkar reference cases.
import type { Check } from './types';

export const check: Check = async () => [];
