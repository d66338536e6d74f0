import type { Joint, PoseFrame } from '../pose';
import type { Point } from './geometry';

/** Low, because Vision omits hidden joints and gives visible ones modest confidences. */
const MIN_JOINT_CONFIDENCE = 0.1;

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

/** Returns the mean of `measureSide` over the sides of `body` for which it is defined. */
export function averageSides(
  body: Body,
  measureSide: (side: BodySide) => number | undefined,
): number | undefined {
  const [left, right] = body.map(measureSide);
  return left === undefined || right === undefined ? (left ?? right) : (left + right) / 2;
}

export function getMeanY(body: Body, part: BodyPart): number | undefined {
  return averageSides(body, (side) => side[part]?.y);
}

/** Returns how far `part` moved down from `start` to `end`, or 0 if either body lacks it. */
export function measureDescent(start: Body, end: Body, part: BodyPart): number {
  const startY = getMeanY(start, part);
  const endY = getMeanY(end, part);
  return startY === undefined || endY === undefined ? 0 : endY - startY;
}
