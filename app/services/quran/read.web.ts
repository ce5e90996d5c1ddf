// In the browser the text is a file beside the app, which the service worker keeps for offline use.
import type { QuranText } from '@deaf-quran/core/quran/surahs';

import type { ReadText } from './types';

export const readText: ReadText = async (script) => {
  const response = await fetch(`/quran/${script}.json`);
  if (!response.ok) throw new Error(`The ${script} text answered ${response.status}`);
  return (await response.json()) as QuranText;
};
