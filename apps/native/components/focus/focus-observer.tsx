export function FocusObserver(): null {
  return null;
}
