// Sends a real alert in ten seconds, and counts down to it.
import { useState } from 'react';

import { selectAlerts } from '../../store/alerts';
import { alertCheckStrings } from '../../strings/alertCheck';
import { alerts } from '../../tasks/alerts/live';

import { Button } from './Button';
import { Caption } from './Caption';
import { Label } from './Label';
import { useNumber, useStrings } from './look';
import { Row } from './Row';
import { SettingCard } from './SettingCard';
import { Star } from './Star';
import { useAppSelector } from './useStore';
import { useTicking } from './useTicking';

function Progress({ at, inBrowser }: { at: number; inBrowser: boolean }) {
  const words = useStrings(alertCheckStrings);
  const number = useNumber();
  const left = at - useTicking(at);
  if (left <= 0) return <Caption kind="success" icon="vibrate" text={words.sent} hint={words.sentHint} />;
  return (
    <Row testID="test-countdown">
      <Star size={56}>
        <Label size="heading" maxFontSizeMultiplier={1.2}>
          {number(Math.floor(left / 1000))}
        </Label>
      </Star>
      <Label role="status" aria-live="polite" bold fill>
        {inBrowser ? words.waitNow : words.lockNow}
      </Label>
    </Row>
  );
}

export function TestAlert() {
  const words = useStrings(alertCheckStrings);
  const { health, test } = useAppSelector(selectAlerts);
  // A test from an earlier visit is not this one's news.
  const [earlier] = useState(test?.id);
  const inBrowser = health?.platform === 'web';
  return (
    <SettingCard icon="vibrate" title={words.test} hint={inBrowser ? words.testHintBrowser : words.testHint}>
      {test && test.id !== earlier && <Progress key={test.id} at={test.at} inBrowser={inBrowser} />}
      <Button
        icon="bell-ring"
        label={words.send}
        disabled={health?.permission === 'denied'}
        onPress={() => void alerts.sendTest()}
        testID="send-test-alert"
      />
    </SettingCard>
  );
}
