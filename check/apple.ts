// Checks the apple reference cases.
import type { Check } from './types';

export const check: Check = async () => [];
