// On a phone all code is in one bundle, so the late part is at hand.
import * as late from './late';

export const loadLate = async () => late;
