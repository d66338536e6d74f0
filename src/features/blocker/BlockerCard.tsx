export function BlockerCard(): null {
  return null;
}
