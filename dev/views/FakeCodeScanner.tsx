export function FakeCodeScanner(): null {
  return null;
}
