// The phone's date, which changes at midnight and when the app wakes on a later day.
import { useSyncExternalStore } from 'react';

import { clock } from '../../services/clock/clock';
import { lifecycle } from '../../services/lifecycle/lifecycle';

const CHECK_MS = 30_000;

export function today(): string {
  const date = new Date(clock.now());
  return `${date.getFullYear()}-${date.getMonth() + 1}-${date.getDate()}`;
}

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  const stopListening = lifecycle.subscribe(check);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

export const useToday = () => useSyncExternalStore(subscribe, today);
