export function ChatPanel(): null {
  return null;
}
