import { readEnvironment } from '../environment';
import { runEntryPoint } from '../startup';
import { runAdminCommand } from './runAdminCommand';

await runEntryPoint(async () => {
  process.stdout.write(`${await runAdminCommand(process.argv.slice(2), readEnvironment())}\n`);
});
