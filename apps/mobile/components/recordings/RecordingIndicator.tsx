export function RecordingIndicator(): null {
  return null;
}
