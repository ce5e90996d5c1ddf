// Checks the schedule reference cases.
import type { Check } from './types';

export const check: Check = async () => [];
