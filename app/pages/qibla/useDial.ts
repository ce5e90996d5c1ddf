// Reads one value of the dial, drawing again only when that value changes.
import { useSyncExternalStore } from 'react';

import type { DialModel, DialState } from './dialModel';

export function useDial<Value extends string | number | boolean | null>(
  model: DialModel,
  select: (state: DialState) => Value,
): Value {
  return useSyncExternalStore(model.subscribe, () => select(model.get()));
}
