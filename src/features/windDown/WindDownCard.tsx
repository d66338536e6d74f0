export function WindDownCard(): null {
  return null;
}
