// A small live copy of one prayer's banner, with its vibration to see and to feel.
import { StyleSheet, View } from 'react-native';

import { type Prayer, PRAYER_NAMES } from '@deaf-quran/core/prayer/prayers';

import { selectSettings } from '../../store/library';
import { alertMessages } from '../../strings/alertMessages';
import { alertStrings } from '../../strings/alerts';
import { alerts } from '../../tasks/alerts/live';
import { RADIUS, SPACE } from '../../theme/metrics';
import { PRAYER_COLOURS } from '../../theme/prayerColours';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Label } from '../components/Label';
import { useStrings } from '../components/look';
import { PatternPicture } from '../components/PatternPicture';
import { PrayerPicture } from '../components/PrayerPicture';
import { Row } from '../components/Row';
import { useAppSelector } from '../components/useStore';

export function AlertPreview({ prayer }: { prayer: Prayer }) {
  const words = useStrings(alertStrings);
  const headline = useStrings(alertMessages).timeFor(useStrings(PRAYER_NAMES)[prayer]);
  const vibration = useAppSelector((state) => selectSettings(state)[`${prayer}Pattern`]);
  const { deep, glow } = PRAYER_COLOURS[prayer];
  return (
    <Card
      role="group"
      aria-label={words.preview}
      testID="alert-preview"
      style={[styles.card, { backgroundColor: deep }]}
    >
      <Row>
        <PrayerPicture name={prayer} size={84} />
        <View style={styles.words}>
          <Label size="heading">{headline}</Label>
          <PatternPicture vibration={vibration} width={140} colour={glow} />
        </View>
      </Row>
      <Button kind="outline" icon="vibrate" label={words.feel} onPress={() => alerts.feel(vibration)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.frame }, words: { flex: 1, gap: SPACE.sm } });
