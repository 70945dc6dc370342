export function ReactionsButton(): null {
  return null;
}
