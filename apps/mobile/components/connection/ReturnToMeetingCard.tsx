export function ReturnToMeetingCard(): null {
  return null;
}
