import type { ReactNode } from 'react';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../videoPlayer';

export function NativeVideoPlayer({
  uri,
  accessibilityLabel,
  style,
  onError,
}: VideoPlayerProps): ReactNode {
  return (
    <Video
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      style={style}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={onError}
    />
  );
}
