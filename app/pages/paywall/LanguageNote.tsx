// Says, right above Subscribe, that the wanted video is in a sign language that may not be the user's.
import type { Media } from '@deaf-quran/core/api/content';
import { signLanguageName } from '@deaf-quran/core/signs/languages';

import { selectProfile } from '../../store/library';
import { paywallStrings } from '../../strings/paywall';
import { Caption } from '../components/Caption';
import { useLanguage, useStrings } from '../components/look';
import { useAppSelector } from '../components/useStore';

export function LanguageNote({ media }: { media: Media[] }) {
  const words = useStrings(paywallStrings);
  const language = useLanguage();
  const { signDialect } = useAppSelector(selectProfile);
  const foreign = media.filter(({ signLanguage }) => signLanguage !== signDialect);
  if (foreign.length === 0) return null;

  const names = [
    ...new Set(foreign.map(({ signLanguage }) => signLanguageName(signLanguage)[language])),
  ].join(words.comma);
  return (
    <Caption
      testID="language-note"
      kind={signDialect ? 'warning' : 'info'}
      icon="sign-language"
      text={media.length > 1 ? words.includesVideoIn(names) : words.videoIsIn(names)}
      hint={signDialect ? words.notYours(signLanguageName(signDialect)[language]) : undefined}
    />
  );
}
