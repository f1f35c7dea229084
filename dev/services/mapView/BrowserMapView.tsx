import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../../src/services/mapView';
import { BaseMap } from './BaseMap';
import { GestureLayer } from './GestureLayer';
import { MarkerLayer } from './MarkerLayer';
import { ShapeLayer } from './ShapeLayer';
import { useElementSize } from './useElementSize';
import { fitCameraToPoints, fitCameraToRegion, getVisibleRegion, type Camera } from './viewport';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface CameraState {
  camera: Camera;
  isGesture?: boolean;
  isDragging?: boolean;
}

function MeasuredMap({
  ref,
  width,
  height,
  ...props
}: MapViewProps & { width: number; height: number }): ReactElement {
  const { top, right, bottom, left } = props.padding ?? NO_PADDING;
  const frame = useMemo(
    () => ({ width, height, padding: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );
  const [state, setState] = useState<CameraState>(() => ({
    camera: fitCameraToRegion(frame, props.initialRegion),
  }));
  const viewport = useMemo(() => ({ ...frame, ...state.camera }), [frame, state.camera]);

  useImperativeHandle(
    ref,
    () => ({
      moveToRegion: region => setState({ camera: fitCameraToRegion(frame, region) }),
      fitToPoints: (points, margin) =>
        setState({ camera: fitCameraToPoints(frame, points, margin) }),
    }),
    [frame],
  );

  const reportReady = useEffectEvent(() => {
    props.onReady?.();
    if (window.previewOptions.baseMap === 'failing') props.onLoadError?.();
  });
  useEffect(() => reportReady(), []);

  const reportRegion = useEffectEvent(() =>
    props.onRegionChange?.(getVisibleRegion(viewport), state.isGesture ?? false),
  );
  useEffect(() => {
    if (!state.isDragging) reportRegion();
  }, [state]);

  return (
    <>
      <BaseMap viewport={viewport} mapStyle={props.mapStyle} />
      <ShapeLayer
        viewport={viewport}
        polygons={props.polygons}
        polylines={props.polylines}
        userPosition={props.userPosition}
      />
      {props.isInteractive !== false && (
        <GestureLayer
          viewport={viewport}
          onMove={(camera, isDragging) => setState({ camera, isDragging, isGesture: true })}
          onPress={props.onPress}
        />
      )}
      <MarkerLayer viewport={viewport} markers={props.markers} />
    </>
  );
}

/** The map stand-in. Only the base map needs WebGL; the camera, shapes and markers work without it. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const size = useElementSize(containerRef);
  return (
    <View style={props.style}>
      <div
        ref={containerRef}
        role="group"
        aria-label={props.accessibilityLabel}
        data-map={props.mapStyle}
        style={{ position: 'absolute', inset: 0, overflow: 'clip', userSelect: 'none' }}
      >
        {size && <MeasuredMap {...props} {...size} />}
      </div>
    </View>
  );
}
