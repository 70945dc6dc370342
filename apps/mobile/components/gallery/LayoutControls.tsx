export function LayoutControls(): null {
  return null;
}
