export function CelebrationObserver(): null {
  return null;
}
