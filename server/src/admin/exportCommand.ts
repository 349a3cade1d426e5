import {Argument, Command, InvalidArgumentError} from 'commander';
import {EXPORT_KINDS, type ExportKindName} from './exports/exportKinds';
import {formatExportTime, runExport} from './exports/runExport';
import {timestampCell} from './imports/cells';
import type {TaskRunner} from './taskRunner';

function parseSince(text: string): string {
  const result = timestampCell.safeParse(text);
  if (!result.success) {
    throw new InvalidArgumentError(
      'Write it as 2027-01-07 or 2027-01-07T14:30:00+08:00',
    );
  }
  return result.data;
}

export function createExportCommand(runTask: TaskRunner): Command {
  return new Command('export')
    .description(
      'Write what happened in Lutong to standard output, as CSV with full ID numbers',
    )
    .addArgument(new Argument('<kind>').choices(Object.keys(EXPORT_KINDS)))
    .option(
      '--since <time>',
      'only records changed after this time',
      parseSince,
    )
    .action((kind: ExportKindName, {since}: {since?: string}) =>
      runTask(async context => {
        const completeUntil = await runExport(
          context,
          EXPORT_KINDS[kind],
          process.stdout,
          since,
        );
        console.error(
          `For later changes, use --since ${formatExportTime(completeUntil)}`,
        );
      }),
    );
}
