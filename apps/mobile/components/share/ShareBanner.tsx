export function ShareBanner(): null {
  return null;
}
