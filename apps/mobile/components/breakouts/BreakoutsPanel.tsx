export function BreakoutsPanel(): null {
  return null;
}
