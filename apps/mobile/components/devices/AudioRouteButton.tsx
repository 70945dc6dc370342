export function AudioRouteButton(): null {
  return null;
}
