// What starting and ending a video takes beyond expo-video's player.
import type { VideoPlayer, VideoView } from 'expo-video';

export interface VideoSurface {
  /** Also before any data has come. Gives false where the system wants a tap first. */
  play(): Promise<boolean>;
  /** Stops fetching the video. */
  close(): void;
}

export type OpenSurface = (player: VideoPlayer, view: VideoView | null) => VideoSurface;
