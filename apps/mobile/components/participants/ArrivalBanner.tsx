export function ArrivalBanner(): null {
  return null;
}
