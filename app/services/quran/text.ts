// The two scripts of the Quran text, each loaded when it is first needed.
import { loadOnce } from '../loadOnce';

import { readText } from './read';

export const quranText = {
  uthmani: loadOnce(() => readText('uthmani')),
  plain: loadOnce(() => readText('plain')),
};
