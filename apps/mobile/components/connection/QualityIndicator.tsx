export function QualityIndicator(): null {
  return null;
}
