import {
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
  useRef,
} from 'react';
import { fonts } from '~/theme/typography';
import { useTheme } from '~/theme/useTheme';

export const ROW_HEIGHT = 34;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];
const ROW_ANGLE_DEGREES = 28;
const MAX_CLICK_DISTANCE = 4;
const KEY_STEPS: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

const COLUMN_STYLE: CSSProperties = {
  position: 'relative',
  display: 'grid',
  placeItems: 'center',
  width: 64,
  height: 140,
  cursor: 'ns-resize',
  userSelect: 'none',
  touchAction: 'none',
  outline: 'none',
  overflowY: 'scroll',
  overscrollBehavior: 'contain',
  scrollbarWidth: 'none',
  font: `23px ${fonts.regular}`,
};

interface WheelColumnProps {
  label: string;
  options: readonly string[];
  selectedIndex: number;
  isCyclic?: boolean;
  onSelect: (index: number) => void;
}

/** One wheel of a picker. It responds to drag, scroll, click and the arrow keys. */
export function WheelColumn({
  label,
  options,
  selectedIndex,
  isCyclic,
  onSelect,
}: WheelColumnProps): ReactElement {
  const { colors } = useTheme();
  const pendingDistanceRef = useRef(0);
  const pointerRef = useRef({ startY: 0, lastY: 0 });

  function getIndex(rowOffset: number): number {
    const index = selectedIndex + rowOffset;
    return isCyclic ? ((index % options.length) + options.length) % options.length : index;
  }

  function moveSelection(rowOffset: number): void {
    if (rowOffset !== 0) onSelect(Math.min(options.length - 1, Math.max(0, getIndex(rowOffset))));
  }

  function scrollByDistance(distance: number): void {
    const totalDistance = pendingDistanceRef.current + distance;
    pendingDistanceRef.current = totalDistance % ROW_HEIGHT;
    moveSelection(Math.trunc(totalDistance / ROW_HEIGHT));
  }

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    pointerRef.current = { startY: event.clientY, lastY: event.clientY };
  }

  function handlePointerMove(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    scrollByDistance(pointerRef.current.lastY - event.clientY);
    pointerRef.current.lastY = event.clientY;
  }

  function handlePointerUp(event: PointerEvent): void {
    if (Math.abs(event.clientY - pointerRef.current.startY) > MAX_CLICK_DISTANCE) return;
    const { top, height } = event.currentTarget.getBoundingClientRect();
    moveSelection(Math.round((event.clientY - top - height / 2) / ROW_HEIGHT));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    moveSelection(step);
  }

  return (
    <div
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuetext={options[selectedIndex]}
      style={COLUMN_STYLE}
      onKeyDown={handleKeyDown}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onWheel={({ deltaY }) =>
        scrollByDistance(Math.max(-ROW_HEIGHT, Math.min(ROW_HEIGHT, deltaY)))
      }
    >
      {ROW_OFFSETS.map((rowOffset) => (
        <span
          key={rowOffset}
          style={{
            gridArea: '1 / 1',
            color: colors.text,
            opacity: 0.45 ** Math.abs(rowOffset),
            transform: `rotateX(${-rowOffset * ROW_ANGLE_DEGREES}deg) translateZ(72px)`,
          }}
        >
          {options[getIndex(rowOffset)]}
        </span>
      ))}
    </div>
  );
}
