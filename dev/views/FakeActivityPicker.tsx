export function FakeActivityPicker(): null {
  return null;
}
