export function ShareButton(): null {
  return null;
}
