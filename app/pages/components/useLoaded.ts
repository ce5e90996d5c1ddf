// Loads something on demand, and redraws when it arrives or fails.
import { useEffect, useSyncExternalStore } from 'react';

import type { Loaded, Loader } from '../../services/loadOnce';

export function useLoaded<Value>(loader: Loader<Value>): Loaded<Value> & { retry(): void } {
  useEffect(() => void loader.load(), [loader]);
  return { ...useSyncExternalStore(loader.subscribe, loader.current), retry: () => void loader.load() };
}
