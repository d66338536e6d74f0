export function WindDownControls(): null {
  return null;
}
