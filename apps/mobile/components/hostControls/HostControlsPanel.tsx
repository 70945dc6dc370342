export function HostControlsPanel(): null {
  return null;
}
