export function RecordingNotice(): null {
  return null;
}
