import {
  AppError,
  commandSchemas,
  requestSchemas,
  selectSelf,
  type CommandName,
  type CommandPayloads,
  type RequestName,
  type RequestPayloads,
} from '@xinglin/protocol';
import type { Feature, Services } from '../feature';
import { getParticipant } from '../participants/queries';
import { parseInput } from '../validation';
import { assertAccess } from './access';
import type { Connection, RequestHandlers } from './Connection';
import type { CommandHandlers } from './context';

export function isCommandName(name: unknown): name is CommandName {
  return typeof name === 'string' && Object.hasOwn(commandSchemas, name);
}

export function isRequestName(name: unknown): name is RequestName {
  return typeof name === 'string' && Object.hasOwn(requestSchemas, name);
}

function getHandler<Handler>(candidates: (Handler | undefined)[], name: string): Handler {
  const handler = candidates.find((candidate) => candidate !== undefined);
  if (handler === undefined) {
    throw new Error(`No feature handles ${name}`);
  }
  return handler;
}

/** The path of every command: validate, lock the meeting, load the actor, authorize, write, commit. */
export async function executeCommand<Name extends CommandName>(
  services: Services,
  features: Feature[],
  connection: Connection,
  name: Name,
  input: unknown,
): Promise<void> {
  const payload: CommandPayloads[Name] = parseInput(commandSchemas[name], input);
  const handler = getHandler<CommandHandlers[Name]>(
    features.map(({ commands }) => commands?.[name]),
    name,
  );
  await services.runInMeeting(connection.meetingId, async (context) => {
    const actor = await getParticipant(context.transaction, connection.meetingId, connection.participantId);
    if (actor.connectionId !== connection.id) {
      throw new AppError('connection_replaced', `Connection ${connection.id} is no longer current`);
    }
    assertAccess(actor, handler.access);
    await handler.handle({ ...context, actor }, payload);
  });
}

export async function executeRequest<Name extends RequestName>(
  features: Feature[],
  connection: Connection,
  name: Name,
  input: unknown,
): Promise<unknown> {
  const payload: RequestPayloads[Name] = parseInput(requestSchemas[name], input);
  const handler = getHandler<RequestHandlers[Name]>(
    features.map(({ requests }) => requests?.[name]),
    name,
  );
  if (connection.closeReason) {
    throw new AppError('connection_replaced', `Connection ${connection.id} is closed`);
  }
  assertAccess(selectSelf(connection.state), handler.access);
  return await handler.handle(connection, payload);
}
