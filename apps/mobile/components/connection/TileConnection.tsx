export function TileConnection(_props: { participantId: string }): null {
  return null;
}
