import {randomBytes} from 'node:crypto';
import {Command, InvalidArgumentError} from 'commander';
import {PROVINCES} from '@lutong/contract';
import type {Context} from '../features/common/context';
import {disableStaff, saveStaff} from '../features/staff/staffAccounts';
import {OperatorError} from '../operatorError';
import {requireKnownRegions} from './regionCommand';
import type {TaskRunner} from './taskRunner';

const PASSWORD_BYTES = 15;

function parseUsername(username: string): string {
  if (!/^[\w.@-]{2,64}$/.test(username)) {
    throw new InvalidArgumentError('Use 2 to 64 letters, digits or . @ - _');
  }
  return username.toLowerCase();
}

// The password is generated, so that none is weak or left in a shell history.
async function addReviewer(
  context: Context,
  username: string,
  selection: string[],
): Promise<string> {
  const regions = selection.includes('all')
    ? PROVINCES.map(({code}) => code)
    : selection;
  await requireKnownRegions(context, regions);
  const password = randomBytes(PASSWORD_BYTES).toString('base64url');
  await saveStaff(context, username, password, regions);
  return `Saved ${username}. The password is shown only once.\nPassword: ${password}`;
}

async function disableReviewer(
  context: Context,
  username: string,
): Promise<string> {
  if (!(await disableStaff(context, username))) {
    throw new OperatorError(`No reviewer has the username ${username}`);
  }
  return `Disabled ${username}.`;
}

export function createStaffCommand(runTask: TaskRunner): Command {
  const command = new Command('staff').description(
    "Manage the review desk's staff",
  );
  command
    .command('add')
    .description(
      "Add a reviewer, or replace an existing one's password and regions",
    )
    .argument('<username>', 'the sign-in name', parseUsername)
    .argument('<regions...>', 'six-digit region codes, or "all"')
    .action((username: string, regions: string[]) =>
      runTask(context => addReviewer(context, username, regions)),
    );
  command
    .command('disable')
    .description('Disable a reviewer and end their sessions')
    .argument('<username>', 'the sign-in name', parseUsername)
    .action((username: string) =>
      runTask(context => disableReviewer(context, username)),
    );
  return command;
}
