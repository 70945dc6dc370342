export function TileReaction(_props: { participantId: string }): null {
  return null;
}
