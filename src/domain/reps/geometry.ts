import type { Joint, PoseFrame } from '../pose';

/** Vision reports usable joints with confidences as low as 0.1 to 0.3. */
const MIN_JOINT_CONFIDENCE = 0.1;

export interface Point {
  x: number;
  y: number;
}

export type BodyPart = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';

/** An undetected part is undefined. */
export type BodySide = Partial<Record<BodyPart, Point>>;

/** Both axes are in image heights, so that angles are true; y points down. */
export type Body = readonly [left: BodySide, right: BodySide];

export function toBody({ joints, aspectRatio }: PoseFrame): Body {
  function toPoint(joint: Joint | undefined): Point | undefined {
    if (!joint) return undefined;
    const [x, y, confidence] = joint;
    return confidence >= MIN_JOINT_CONFIDENCE ? { x: x * aspectRatio, y } : undefined;
  }

  function toSide(side: 'left' | 'right'): BodySide {
    return {
      shoulder: toPoint(joints[`${side}Shoulder`]),
      elbow: toPoint(joints[`${side}Elbow`]),
      wrist: toPoint(joints[`${side}Wrist`]),
      hip: toPoint(joints[`${side}Hip`]),
      knee: toPoint(joints[`${side}Knee`]),
      ankle: toPoint(joints[`${side}Ankle`]),
    };
  }

  return [toSide('left'), toSide('right')];
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the angle at `vertex` between `first` and `second`, 0 to 180 degrees. */
export function getAngle(first: Point, vertex: Point, second: Point): number {
  const radians =
    Math.atan2(first.y - vertex.y, first.x - vertex.x) -
    Math.atan2(second.y - vertex.y, second.x - vertex.x);
  const degrees = Math.abs((radians * 180) / Math.PI);
  return Math.min(degrees, 360 - degrees);
}
