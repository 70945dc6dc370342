import { getPriority, setPriority } from 'node:os';
import { isDiskFullError } from '../../fileSystem';
import { RenderError, type TaskName, type TaskReply, type TaskRequest } from './messages';
import { TASKS } from './tasks';

/** Lets the server and Janus win the processor over rendering. */
const NICE_VALUE = 5;

async function runTask<Name extends TaskName>({ name, input }: TaskRequest<Name>): Promise<TaskReply<Name>> {
  try {
    return { ok: true, result: await TASKS[name](input) };
  } catch (error) {
    if (error instanceof RenderError) {
      return { ok: false, code: error.code, message: error.message };
    }
    const { code, syscall, name: errorName } = error as NodeJS.ErrnoException;
    if (!syscall) {
      return { ok: false, code: 'file_damaged', message: `The decoder threw ${errorName}` };
    }
    const message = `${syscall} failed with ${code}`;
    return { ok: false, code: isDiskFullError(error) ? 'storage_full' : 'file_processing_failed', message };
  }
}

setPriority(Math.max(getPriority(), NICE_VALUE));
process.on('message', (request: TaskRequest) => void runTask(request).then((reply) => process.send?.(reply)));
process.on('disconnect', () => process.exit());
