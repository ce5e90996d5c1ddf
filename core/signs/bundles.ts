// Which videos a request for "this juz" or "everything" means.
import type { Media, SignVideo } from '../api/content';
import { juzOf } from '../quran/divisions';
import { SURAHS } from '../quran/surahs';

import { pickVideo } from './media';

/** A video holds a whole surah, so a juz takes every surah that has an ayah in it. */
export function surahsInJuz(juz: number): number[] {
  return SURAHS.filter(
    ({ number, ayahCount }) =>
      juzOf({ surah: number, ayah: 1 }) <= juz && juz <= juzOf({ surah: number, ayah: ayahCount }),
  ).map(({ number }) => number);
}

/** For each surah, the video that the player would show this viewer. */
export function oneForEachSurah(
  videos: SignVideo[],
  signLanguage: string | null,
  isOnPhone: (video: SignVideo) => boolean,
): SignVideo[] {
  return [...new Set(videos.map(({ surah }) => surah))].flatMap(
    (surah) =>
      pickVideo(
        videos.filter((video) => video.surah === surah),
        signLanguage,
        isOnPhone,
      ) ?? [],
  );
}

export function totalBytes(all: Media[]): number {
  return all.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
