export function ChatButton(): null {
  return null;
}
