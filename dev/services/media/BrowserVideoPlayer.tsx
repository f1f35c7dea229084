import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../../src/services/videoPlayer';

export function BrowserVideoPlayer({
  uri,
  accessibilityLabel,
  style,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <View style={style}>
      <video
        src={uri}
        aria-label={accessibilityLabel}
        autoPlay
        controls
        style={{ position: 'absolute', width: '100%', height: '100%' }}
        onError={onError}
      />
    </View>
  );
}
