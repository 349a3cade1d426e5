import {PROVINCES} from '@lutong/contract';
import type {Context} from '../../server/src/features/common/context';
import {runInTransaction} from '../../server/src/features/common/transaction';
import {saveStaff} from '../../server/src/features/staff/staffAccounts';
import {REVIEWER_LOGIN} from '../reviewerLogin';
import {insertAccount} from '../seeding/accounts';
import {ACCOUNT_PEOPLE} from './accountPeople';
import {APPLICATION_PEOPLE} from './applicationPeople';
import {EXAM_PEOPLE} from './examPeople';
import {loadExamSchedule} from './examSchedule';
import {LINKING_PEOPLE} from './linkingPeople';
import {PLATE_PEOPLE} from './platePeople';
import {loadPlateSeries} from './plateSeries';
import {loadOffices} from './offices';
import {loadRegions} from './regions';
import type {SamplePerson} from './samplePerson';
import {VIOLATION_PEOPLE} from './violationPeople';

export const SAMPLE_PEOPLE: SamplePerson[] = [
  ...LINKING_PEOPLE,
  ...APPLICATION_PEOPLE,
  ...VIOLATION_PEOPLE,
  ...EXAM_PEOPLE,
  ...PLATE_PEOPLE,
  ...ACCOUNT_PEOPLE,
];

async function loadPerson(
  context: Context,
  person: SamplePerson,
): Promise<void> {
  if (person.verification === null) {
    await person.loadRecords(context, person);
  } else {
    const accountContext = await insertAccount(
      context,
      person,
      person.verification,
    );
    await person.loadRecords?.(accountContext, person);
  }
}

/** Does nothing when the database already has the sample data. */
export async function loadSampleData(context: Context): Promise<void> {
  const {username, password} = REVIEWER_LOGIN;
  if (await context.db('staff').where({username}).first()) {
    return;
  }
  await runInTransaction(context, async transaction => {
    await saveStaff(
      transaction,
      username,
      password,
      PROVINCES.map(({code}) => code),
    );
    await loadRegions(transaction);
    await loadOffices(transaction);
    await loadExamSchedule(transaction);
    await loadPlateSeries(transaction);
    for (const person of SAMPLE_PEOPLE) {
      await loadPerson(transaction, person);
    }
  });
}
