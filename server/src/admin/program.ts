import {Command} from 'commander';
import {createContext, type CoreServices} from '../features/common/context';
import {runDailyJob} from '../features/daily/dailyJob';
import {createExportCommand} from './exportCommand';
import {createImportCommand} from './importCommand';
import {createRegionCommand} from './regionCommand';
import {createStaffCommand} from './staffCommand';
import type {TaskRunner} from './taskRunner';

/** `openServices` migrates the database, so every command runs on a current schema. */
export function createAdminProgram(
  openServices: () => Promise<CoreServices>,
): Command {
  const runTask: TaskRunner = async task => {
    const services = await openServices();
    try {
      const output = await task(createContext(services));
      if (output) {
        console.log(output);
      }
    } finally {
      await services.db.destroy();
    }
  };

  const migrateCommand = new Command('migrate')
    .description('Bring the database schema up to date')
    .action(() => runTask(async () => 'The database is up to date.'));

  const dailyCommand = new Command('daily')
    .description('Run the daily job now; it is safe to repeat')
    .action(() =>
      runTask(async context => {
        const counts = await runDailyJob(context);
        return Object.entries(counts)
          .map(([step, count]) => `${step}: ${count}`)
          .join('\n');
      }),
    );

  return new Command('admin')
    .description("Lutong's operator commands")
    .addCommand(migrateCommand)
    .addCommand(createImportCommand(runTask))
    .addCommand(createExportCommand(runTask))
    .addCommand(createRegionCommand(runTask))
    .addCommand(createStaffCommand(runTask))
    .addCommand(dailyCommand);
}
