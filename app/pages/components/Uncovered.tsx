// Controls at the foot of a screen. Notices show above all of those that are in front.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';

let clearance = 0;
const listeners = new Set<() => void>();

function add(height: number) {
  clearance += height;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The height of these controls together. */
export const useClearance = (): number => useSyncExternalStore(subscribe, () => clearance);

export function Uncovered(props: ViewProps) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      add(height);
      return () => add(-height);
    }, [height]),
  );
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(Math.ceil(nativeEvent.layout.height))} />;
}
