// The panel under a video: the seek bar, the buttons and the speeds. Notices are kept clear of it.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clearanceChanged } from '../../store/notices';
import { COLUMN, SPACE } from '../../theme/metrics';
import { Directed } from '../components/Directed';
import { useAppDispatch } from '../components/useStore';

import { SeekBar } from './SeekBar';
import { SpeedButton, SpeedChoices } from './Speed';
import { Transport, type TransportProps } from './Transport';

interface ControlsProps extends TransportProps {
  durationSec: number;
  compact: boolean;
}

export function Controls({ durationSec, compact, ...transport }: ControlsProps) {
  const { playback } = transport;
  const { bottom } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      dispatch(clearanceChanged(height));
      return () => void dispatch(clearanceChanged(0));
    }, [dispatch, height]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.controls, { paddingBottom: bottom + SPACE.sm }]}
    >
      {/* Time runs left to right in Arabic players too. */}
      <Directed rtl={false}>
        <SeekBar playback={playback} durationSec={durationSec}>
          {compact && <SpeedButton playback={playback} />}
        </SeekBar>
        <Transport {...transport} />
        {!compact && <SpeedChoices playback={playback} />}
      </Directed>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { ...COLUMN, paddingHorizontal: SPACE.sm } });
