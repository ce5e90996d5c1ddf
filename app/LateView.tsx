// Draws the parts of the app that load after the first screen, and starts their background work.
import { type ComponentType, useDeferredValue, useEffect, useSyncExternalStore } from 'react';

import type { LatePageName } from './late';
import { loadLate } from './loadLate';
import { useStrings } from './pages/components/look';
import { Screen } from './pages/components/Screen';
import { Pending } from './pages/components/StateView';
import { useLoaded } from './pages/components/useLoaded';
import { EmptyFrame } from './pages/frame/EmptyFrame';
import { loadOnce } from './services/loadOnce';
import { quranText } from './services/quran/text';
import { commonStrings } from './strings/common';

export const late = loadOnce(async () => {
  const parts = await loadLate();
  parts.start();
  return parts;
});

/** Gives the first screen time to paint before anything else uses the network or the processor. */
const HEAD_START_MS = 150;

function useLateAfterPaint() {
  useEffect(() => {
    const timer = setTimeout(() => void Promise.all([quranText.uthmani.load(), late.load()]), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return useSyncExternalStore(late.subscribe, late.current).value;
}

/** A part that appears when it is ready, with nothing in its place until then. */
export function LateView({ part }: { part: 'Overlays' | 'WelcomeCard' }) {
  const Part = useLateAfterPaint()?.[part];
  return Part ? <Part /> : null;
}

/** A page that loads the late part at once, and says so while it waits. */
export function latePage(name: LatePageName): ComponentType<object> {
  return function LatePage(props) {
    const { value: parts, ...progress } = useLoaded(late);
    const { appName } = useStrings(commonStrings);
    // The tap is answered at once with an empty frame, while the page is drawn in slices behind it.
    const drawn = useDeferredValue(true, false);
    if (parts) return drawn ? <parts.Page name={name} props={props} /> : <EmptyFrame />;
    return (
      <Screen title={appName} tab>
        <Pending {...progress} />
      </Screen>
    );
  };
}
