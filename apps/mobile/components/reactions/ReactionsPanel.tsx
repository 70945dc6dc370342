export function ReactionsPanel(): null {
  return null;
}
