export function NotificationObserver(): null {
  return null;
}
