// The time, kept fresh each second until a deadline has passed.
import { useEffect, useState } from 'react';

import { clock } from '../../services/clock/clock';

export function useTicking(until: number): number {
  const [now, setNow] = useState(clock.now);
  const running = now < until;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return now;
}
