export function BreakoutBanner(): null {
  return null;
}
