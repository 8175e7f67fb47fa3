import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { type Point, subtractPoints } from './projection';

const MAX_TAP_DISTANCE_PX = 6;

export interface Drag {
  /** Where the touch began, relative to the view. */
  start: Point;
  translation: Point;
}

interface DragCallbacks {
  onTap: (point: Point) => void;
  onDragEnd: (drag: Drag) => void;
}

/** Returns the drag in progress, and the responder props for the view that receives the touches. */
export function useDragGesture({ onTap, onDragEnd }: DragCallbacks): [Drag | null, GestureResponderHandlers] {
  const touchStart = useRef({ viewPoint: { x: 0, y: 0 }, pagePoint: { x: 0, y: 0 } });
  const [activeDrag, setActiveDrag] = useState<Drag | null>(null);

  function measureDrag({ nativeEvent }: GestureResponderEvent): Drag {
    const { viewPoint, pagePoint } = touchStart.current;
    return { start: viewPoint, translation: subtractPoints({ x: nativeEvent.pageX, y: nativeEvent.pageY }, pagePoint) };
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
      touchStart.current = { viewPoint: { x: locationX, y: locationY }, pagePoint: { x: pageX, y: pageY } };
    },
    onResponderMove: (event) => setActiveDrag(measureDrag(event)),
    onResponderTerminate: () => setActiveDrag(null),
    onResponderRelease(event) {
      const drag = measureDrag(event);
      setActiveDrag(null);
      if (Math.hypot(drag.translation.x, drag.translation.y) <= MAX_TAP_DISTANCE_PX) {
        onTap(drag.start);
      } else {
        onDragEnd(drag);
      }
    },
  };
  return [activeDrag, handlers];
}
