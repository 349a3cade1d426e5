import {
  addToDate,
  appendIdCheckCharacter,
  getBeijingDayStart,
} from '@lutong/contract';
import type {AccountContext} from '../../server/src/features/common/context';
import {bookExam} from '../../server/src/features/exams/bookExam';
import {importExamSlot} from '../seeding/examSlots';
import {importRows, type CsvRow} from '../seeding/importRows';
import {BEIJING} from './regions';
import type {SamplePerson} from './samplePerson';

/** The booking is dated 60 days ago, so `dayOffset` may be negative. */
async function bookSampleExam(
  context: AccountContext,
  subject: number,
  dayOffset: number,
): Promise<CsvRow> {
  const row = {
    site_code: 'BJ02',
    subject,
    starts_at: `${addToDate(context.today, dayOffset, 'days')}T07:30+08:00`,
    capacity: 20,
  };
  const slot = await importExamSlot(context, row);
  const today = addToDate(context.today, -60, 'days');
  await bookExam({...context, today, now: getBeijingDayStart(today)}, slot.id);
  return row;
}

export const EXAM_PEOPLE: SamplePerson[] = [
  {
    phone: '13800000041',
    name: '林小雨',
    idNumber: appendIdCheckCharacter('11019920050316041'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose: 'A learner with no licence and no exam booked.',
  },
  {
    phone: '13800000042',
    name: '何子轩',
    idNumber: appendIdCheckCharacter('11019920030928042'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose:
      'A learner who attended subject 1, has subject 2 at 07:30 tomorrow, and can cancel subject 3.',
    async loadRecords(context, person) {
      const attendedSlot = await bookSampleExam(context, 1, -40);
      await importRows(context, 'exam-results', [
        {...attendedSlot, candidate_id: person.idNumber, result: 'attended'},
      ]);
      await bookSampleExam(context, 2, 1);
      await bookSampleExam(context, 3, 21);
    },
  },
];
