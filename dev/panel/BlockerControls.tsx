export function BlockerControls(): null {
  return null;
}
