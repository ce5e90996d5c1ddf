// What else Pro gives, a picture each. What the catalogue lacks is left out.
import { StyleSheet } from 'react-native';

import { FREE_FAVORITE_LIMIT } from '@deaf-quran/core/pro/entitlement';
import { signLanguageName } from '@deaf-quran/core/signs/languages';

import { selectPublished, selectPublishedLessons } from '../../store/catalogue';
import { paywallStrings } from '../../strings/paywall';
import type { IconName } from '../../theme/icons';
import { SPACE } from '../../theme/metrics';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Label } from '../components/Label';
import { useLanguage, usePalette, useStrings } from '../components/look';
import { Row } from '../components/Row';
import { Star } from '../components/Star';
import { useAppSelector } from '../components/useStore';

function Benefit({ icon, title, hint }: { icon: IconName; title: string; hint: string }) {
  const { gold, well } = usePalette();
  return (
    <Card style={styles.tile}>
      <Star size={60} fill={well} stroke={gold}>
        <Icon name={icon} size={26} colour={gold} />
      </Star>
      <Label bold center>
        {title}
      </Label>
      <Label size="small" soft center>
        {hint}
      </Label>
    </Card>
  );
}

export function Benefits() {
  const words = useStrings(paywallStrings);
  const language = useLanguage();
  const hasVideo = useAppSelector(selectPublished).size > 0;
  const lessons = useAppSelector(selectPublishedLessons).filter(({ proOnly }) => proOnly);
  const lessonLanguages = new Set(lessons.map(({ signLanguage }) => signLanguageName(signLanguage)[language]));

  return (
    <Row wrap style={styles.grid}>
      {lessons.length > 0 && (
        <Benefit icon="school" title={words.lessons(lessons.length)} hint={words.inLanguage([...lessonLanguages].join(words.comma))} />
      )}
      {hasVideo && <Benefit icon="cellphone-arrow-down" title={words.offline} hint={words.offlineHint} />}
      <Benefit icon="star" title={words.favorites} hint={words.favoritesHint(FREE_FAVORITE_LIMIT)} />
      <Benefit icon="message-fast" title={words.support} hint={words.supportHint} />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', gap: SPACE.md },
  tile: { flexGrow: 1, flexBasis: 136, alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
});
