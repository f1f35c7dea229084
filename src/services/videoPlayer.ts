import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onError: () => void;
}

/** Loads and plays the video when it mounts, with the platform's controls. */
export type VideoPlayerComponent = ComponentType<VideoPlayerProps>;
