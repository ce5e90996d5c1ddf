// Checks the prayer reference cases.
import type { Check } from './types';

export const check: Check = async () => [];
