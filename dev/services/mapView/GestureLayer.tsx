import { useRef, type MouseEvent, type PointerEvent, type ReactElement } from 'react';

import type { Coordinates } from '../../../src/domain/coordinates';
import {
  panCamera,
  unprojectFromScreen,
  zoomCamera,
  type Camera,
  type Point,
  type Viewport,
} from './viewport';

const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface GestureLayerProps {
  viewport: Viewport;
  onMove: (camera: Camera, isDragging: boolean) => void;
  onPress?: (coordinates: Coordinates) => void;
}

function getEventPoint({ clientX, clientY, currentTarget }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Drag pans, the wheel zooms, and a click presses. */
export function GestureLayer({ viewport, onMove, onPress }: GestureLayerProps): ReactElement {
  const dragRef = useRef<{ start: Point; startViewport: Viewport; camera?: Camera }>(null);

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragRef.current = { start: getEventPoint(event), startViewport: viewport };
  }

  function handlePointerMove(event: PointerEvent): void {
    const drag = dragRef.current;
    if (!drag) return;
    const { x, y } = getEventPoint(event);
    const offset = { x: x - drag.start.x, y: y - drag.start.y };
    if (!drag.camera && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD_PIXELS) return;
    drag.camera = panCamera(drag.startViewport, offset);
    onMove(drag.camera, true);
  }

  function handlePointerUp(event: PointerEvent): void {
    const drag = dragRef.current;
    dragRef.current = null;
    if (drag?.camera) onMove(drag.camera, false);
    else if (drag) onPress?.(unprojectFromScreen(viewport, getEventPoint(event)));
  }

  return (
    <div
      style={{ position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onWheel={event =>
        onMove(zoomCamera(viewport, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL), false)
      }
    />
  );
}
