export interface Point {
  x: number;
  y: number;
}

export function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns true if `upper` is above `lower`, within `maxTiltDegrees` of vertical; y points down. */
export function isUpright(upper: Point, lower: Point, maxTiltDegrees: number): boolean {
  return lower.y - upper.y >= getDistance(upper, lower) * Math.cos(toRadians(maxTiltDegrees));
}
