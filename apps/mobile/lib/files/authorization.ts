import type { JoinGrant } from '@xinglin/protocol';

/** For the requests that bypass the API client, because the file system or a web view sends them. */
export function getAuthorizationHeaders({ participantToken }: JoinGrant): Record<string, string> {
  return { Authorization: `Bearer ${participantToken}` };
}
