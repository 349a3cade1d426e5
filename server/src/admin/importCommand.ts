import path from 'node:path';
import {Argument, Command} from 'commander';
import {IMPORT_KINDS, type ImportKindName} from './imports/kinds';
import {runImport} from './imports/runImport';
import type {TaskRunner} from './taskRunner';

interface ImportFlags {
  encoding: string;
  dryRun?: boolean;
}

export function createImportCommand(runTask: TaskRunner): Command {
  return new Command('import')
    .description('Load a CSV file: all of it, or nothing')
    .addArgument(new Argument('<kind>').choices(Object.keys(IMPORT_KINDS)))
    .argument('<file>')
    .option('--encoding <name>', 'the text encoding, such as gb18030', 'utf-8')
    .option('--dry-run', 'check the file and count, but store nothing')
    .action((kind: ImportKindName, file: string, flags: ImportFlags) =>
      runTask(async context => {
        // npm runs scripts in the package directory; INIT_CWD is the caller's.
        const filePath = path.resolve(process.env.INIT_CWD ?? '.', file);
        const counts = await runImport(context, IMPORT_KINDS[kind], filePath, {
          ...flags,
          reportProgress: message => console.error(message),
        });
        return [
          `${counts.read} rows read: ${counts.added} added, ${counts.updated} updated,`,
          `${counts.unchanged} unchanged, ${counts.skipped} skipped as older or unmatched.`,
          ...(flags.dryRun ? ['Dry run: nothing was stored.'] : []),
        ].join(' ');
      }),
    );
}
