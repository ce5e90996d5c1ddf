// Single-key shortcuts, by the key's place, so that they work on an Arabic keyboard too.
import { useEffect, useEffectEvent } from 'react';

/** `actions` is keyed by KeyboardEvent.code. */
export function useKeys(actions: Record<string, () => void>, enabled: boolean): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.code];
    // Ctrl+Z undoes here as it does everywhere; other combinations are the browser's.
    const combined = event.altKey || ((event.ctrlKey || event.metaKey) && event.code !== 'KeyZ');
    if (!action || combined || document.querySelector('dialog[open]')) return;
    event.preventDefault();
    // A held key would mark a run of ayahs.
    if (!(event.repeat && event.code === 'KeyM')) action();
  });
  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [enabled]);
}
