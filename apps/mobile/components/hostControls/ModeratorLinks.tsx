export function ModeratorLinks(): null {
  return null;
}
