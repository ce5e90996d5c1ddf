// Suggests a surah or a lesson title from a file's name, so that a batch needs little typing.
import { MAX_TITLE_LENGTH } from '@deaf-quran/core/api/publishing';
import { surahOf } from '@deaf-quran/core/quran/surahs';
import { toLatinDigits } from '@deaf-quran/core/text/digits';

const stem = (name: string) => name.replace(/\.\w{2,4}$/, '');

/** Only where the name holds one surah number and no rival, as "036 Yasin 720p v2.mp4" does. */
export function surahInFileName(name: string): number | undefined {
  const words = toLatinDigits(stem(name))
    .replace(/\(\d\)$/, '')
    .split(/[^\p{L}\d]+/u);
  const numbers = words.flatMap((word) => /^(?:surah?|سورة)?(\d+)$/i.exec(word)?.[1] ?? []);
  const [only = ''] = numbers;
  // Four digits or more are a camera's counter.
  return numbers.length === 1 && only.length <= 3 ? surahOf(Number(only))?.number : undefined;
}

export function titleInFileName(name: string): string {
  return stem(name).replaceAll('_', ' ').trim().slice(0, MAX_TITLE_LENGTH);
}
