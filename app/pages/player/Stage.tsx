// A playing video with its text and controls. The picture's size follows the window alone, and nothing covers it.
import { VideoView } from 'expo-video';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '@deaf-quran/core/api/content';
import type { Passage } from '@deaf-quran/core/signs/timeline';

import { deviceScreen } from '../../services/screen/screen';
import { videoStrings } from '../../strings/videos';
import { COLUMN, SPACE } from '../../theme/metrics';
import { Directed } from '../components/Directed';
import { Header } from '../components/Header';
import { Label } from '../components/Label';
import { usePalette, useStrings } from '../components/look';

import type { PlaybackFailure, PlaybackPlan } from './playback';
import { SeekBar } from './SeekBar';
import { SpeedButton, SpeedChoices } from './Speed';
import { Transport } from './Transport';
import { usePlayback, usePlaybackField } from './usePlayback';

/** Below this height, the speeds become one button and the details scroll, to leave the text room. */
const ROOMY_HEIGHT = 720;
/** Five buttons side by side. */
const NARROWEST_PANEL = 270;

export interface StageProps {
  title: string;
  media: Media;
  /** The video's language and its download. */
  details: ReactNode;
  /** What is read beside the video: for a surah, this passage or its opening. */
  children(passage: Passage | undefined): ReactNode;
}

interface Playing {
  uri: string;
  passages: Passage[];
  start: PlaybackPlan['start'];
  onFailure(failure: PlaybackFailure): void;
}

export function Stage({
  title,
  media,
  details,
  children,
  uri,
  passages,
  start,
  onFailure,
}: StageProps & Playing) {
  const words = useStrings(videoStrings);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { player, playback } = usePlayback(
    uri,
    { passages, start, durationMs: media.durationSec * 1000 },
    onFailure,
  );
  const passage = usePlaybackField(playback, 'passage');
  const started = usePlaybackField(playback, 'started');

  const text = useRef<ScrollView>(null);
  useEffect(() => void text.current?.scrollTo({ y: 0, animated: false }), [passage]);

  const [fullScreen, setFullScreen] = useState(false);
  const landscape = media.width > media.height;
  useEffect(
    () => (fullScreen ? deviceScreen.fill({ landscape, onLeft: () => setFullScreen(false) }) : undefined),
    [fullScreen, landscape],
  );

  const sideBySide = window.width > window.height;
  const roomy = window.height / window.fontScale >= ROOMY_HEIGHT && !fullScreen;
  const margin = Math.max(insets.left, insets.right);
  const shape = media.width / media.height;
  const widest = Math.min(window.height * shape, window.width - 2 * margin - NARROWEST_PANEL);
  const picture = sideBySide
    ? { width: fullScreen ? widest : Math.min(widest, window.width * 0.56) }
    : { height: Math.min(window.width / shape, window.height * (fullScreen ? 0.6 : 0.4)) };

  return (
    <View style={[styles.fill, { backgroundColor: palette.base, paddingHorizontal: margin }]}>
      {fullScreen ? <View style={{ height: insets.top }} /> : <Header title={title} />}
      <View style={[styles.fill, sideBySide && styles.beside]}>
        <View testID="signer" style={[styles.picture, picture]}>
          {/* A texture, since Android's default surface ignores the stack's transitions. */}
          <VideoView
            player={player}
            nativeControls={false}
            contentFit="contain"
            playsInline
            surfaceType="textureView"
            allowsVideoFrameAnalysis={false}
            style={styles.video}
          />
          {!started && (
            <Label role="status" center>
              {words.loading}
            </Label>
          )}
        </View>
        <View style={styles.fill}>
          <View style={[styles.fill, { backgroundColor: palette.sheet }]}>
            {roomy && <View style={styles.details}>{details}</View>}
            <ScrollView ref={text} tabIndex={0} contentContainerStyle={styles.text}>
              {children(passages[passage])}
              {fullScreen && <Label level={1} bold center>{title}</Label>}
              {!roomy && details}
            </ScrollView>
          </View>
          <View style={[styles.controls, { paddingBottom: insets.bottom + SPACE.sm }]}>
            {/* Time runs left to right in Arabic players too. */}
            <Directed rtl={false}>
              <SeekBar playback={playback} durationSec={media.durationSec}>
                {!roomy && <SpeedButton playback={playback} />}
              </SeekBar>
              <Transport
                playback={playback}
                passageCount={passages.length}
                fullScreen={fullScreen}
                onFullScreen={setFullScreen}
              />
              {roomy && <SpeedChoices playback={playback} />}
            </Directed>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  picture: { backgroundColor: '#000', justifyContent: 'center' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  details: { ...COLUMN, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  text: { ...COLUMN, flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  controls: { ...COLUMN, paddingHorizontal: SPACE.sm },
});
