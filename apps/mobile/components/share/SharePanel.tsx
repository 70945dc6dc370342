export function SharePanel(): null {
  return null;
}
