export function RecordingControls(): null {
  return null;
}
