import { AppError, isModerator, type Participant } from '@xinglin/protocol';

/** Who may run a command. `connected` includes participants on Pre-join and in the waiting room. */
export type AccessLevel = 'connected' | 'admitted' | 'moderator' | 'host';

type Subject = Pick<Participant, 'role' | 'state'>;

const ACCESS_RULES: Record<AccessLevel, (subject: Subject) => boolean> = {
  connected: () => true,
  admitted: ({ state }) => state === 'admitted',
  moderator: isModerator,
  host: ({ state, role }) => state === 'admitted' && role === 'host',
};

export function assertAccess(subject: Subject, level: AccessLevel): void {
  if (!ACCESS_RULES[level](subject)) {
    throw new AppError(
      'forbidden',
      `Access level ${level} is required; role is ${subject.role} and state is ${subject.state}`,
    );
  }
}
