// The chosen sign language, as a row that opens the list.
import { useNavigation } from '@react-navigation/native';

import { signLanguageName } from '@deaf-quran/core/signs/languages';

import { selectProfile } from '../../store/library';
import { accountStrings } from '../../strings/account';
import { LinkRow } from '../components/LinkRow';
import { useLanguage, useStrings } from '../components/look';
import { useAppSelector } from '../components/useStore';

export function SignLanguageRow() {
  const words = useStrings(accountStrings);
  const language = useLanguage();
  const navigation = useNavigation();
  const { signDialect } = useAppSelector(selectProfile);
  return (
    <LinkRow
      icon="sign-language"
      title={words.signLanguage}
      hint={signDialect ? signLanguageName(signDialect)[language] : words.anyLanguage}
      onPress={() => navigation.navigate('SignLanguage')}
    />
  );
}
