export function BackgroundPanel(): null {
  return null;
}
