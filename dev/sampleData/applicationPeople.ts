import {
  addToDate,
  appendIdCheckCharacter,
  DAY_MS,
  getDeferralKind,
  type Licence,
  type Obligation,
} from '@lutong/contract';
import type {Review} from '../../server/src/features/applications/reviewActions';
import type {AccountContext} from '../../server/src/features/common/context';
import {REVIEWER_LOGIN} from '../reviewerLogin';
import {
  importAndLinkLicence,
  importAndLinkVehicle,
  type Person,
} from '../seeding/accounts';
import {insertApplication, takeApplication} from '../seeding/applications';
import {buildLicenceRow, buildVehicleRow} from '../seeding/registryRows';
import {BEIJING, SHANGHAI} from './regions';
import type {SamplePerson} from './samplePerson';

function rewindContext(
  context: AccountContext,
  dayCount: number,
): AccountContext {
  return {
    ...context,
    now: new Date(context.now.getTime() - dayCount * DAY_MS),
    today: addToDate(context.today, -dayCount, 'days'),
  };
}

/** `dayOffsets` gives each date column as a number of days from today. */
function linkLicenceDueIn(
  context: AccountContext,
  holder: Person,
  dayOffsets: Record<string, number>,
): Promise<Licence> {
  const dates = Object.entries(dayOffsets).map(([column, dayCount]) => [
    column,
    addToDate(context.today, dayCount, 'days'),
  ]);
  return importAndLinkLicence(
    context,
    buildLicenceRow(holder, context.today, Object.fromEntries(dates)),
  );
}

/** Asks, three days ago, for one more year. Returns the application's id. */
async function requestDeferral(
  context: AccountContext,
  licence: Licence,
  obligation: Obligation,
  reason = 'abroad',
): Promise<string> {
  const {id} = await insertApplication(rewindContext(context, 3), {
    kind: getDeferralKind(obligation),
    targetId: licence.id,
    reason,
    requestedDate: addToDate(context.today, 1, 'years'),
  });
  return id;
}

function reviewYesterday(
  context: AccountContext,
  applicationId: string,
  ...reviews: Review[]
): Promise<void> {
  return takeApplication(
    rewindContext(context, 1),
    REVIEWER_LOGIN.username,
    applicationId,
    ...reviews,
  );
}

export const APPLICATION_PEOPLE: SamplePerson[] = [
  {
    phone: '13800000021',
    name: '林悦然',
    idNumber: appendIdCheckCharacter('11019919930618002'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose:
      'Can defer a renewal and a review today, and a medical certificate later. Has a car, for the away plan and replacements.',
    async loadRecords(context, person) {
      await linkLicenceDueIn(context, person, {
        valid_until: 60,
        review_due: 20,
        medical_due: 150,
      });
      await importAndLinkVehicle(
        context,
        buildVehicleRow(person, context.today, {
          plate_number: '京N2D821',
          vin: 'LZZDF21A3N0210021',
        }),
      );
    },
  },
  {
    phone: '13800000022',
    name: '周德昌',
    idNumber: appendIdCheckCharacter('11019919540226001'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose:
      'Has two deferrals in the desk queue: one can be withdrawn, one is under review.',
    async loadRecords(context, person) {
      const licence = await linkLicenceDueIn(context, person, {
        valid_until: 75,
        medical_due: 9,
      });
      await requestDeferral(context, licence, 'medical', 'illness');
      await reviewYesterday(
        context,
        await requestDeferral(context, licence, 'renewal', 'illness'),
      );
    },
  },
  {
    phone: '13800000023',
    name: '许安琪',
    idNumber: appendIdCheckCharacter('31019919891102004'),
    homeRegion: SHANGHAI,
    verification: 'verified',
    purpose:
      'Has a renewal deferral in force, so may not drive, and a rejected review deferral to fix and resubmit.',
    async loadRecords(context, person) {
      const licence = await linkLicenceDueIn(context, person, {
        valid_until: 15,
        review_due: 40,
      });
      await reviewYesterday(
        context,
        await requestDeferral(context, licence, 'renewal'),
        {action: 'approve'},
      );
      await reviewYesterday(
        context,
        await requestDeferral(context, licence, 'review'),
        {
          action: 'reject',
          reason: '证明材料缺少护照资料页，请补充后重新提交。',
        },
      );
    },
  },
  {
    phone: '13800000024',
    name: '高志远',
    idNumber: appendIdCheckCharacter('11019919810714003'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose:
      'Asked to defer a renewal over a year overdue, which the desk flags. The review is too long overdue to defer.',
    async loadRecords(context, person) {
      const licence = await linkLicenceDueIn(context, person, {
        valid_until: -400,
        review_due: -1200,
      });
      await requestDeferral(context, licence, 'renewal');
    },
  },
  {
    phone: '13800000025',
    name: '唐婉清',
    idNumber: appendIdCheckCharacter('11019919860921006'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose:
      'Has two replacements in the desk queue: plates to review and a certificate to issue.',
    async loadRecords(context, person) {
      const vehicle = await importAndLinkVehicle(
        context,
        buildVehicleRow(person, context.today, {
          plate_number: '京N5R825',
          vin: 'LZZDF21A3N0210025',
        }),
      );
      const request = {
        targetId: vehicle.id,
        reason: 'damaged',
        deliveryAddress: '唐婉清 13800000025 北京市朝阳区示范路 25 号',
      };
      const earlier = rewindContext(context, 2);
      await insertApplication(earlier, {...request, kind: 'reissue_plate'});
      const {id} = await insertApplication(earlier, {
        ...request,
        kind: 'reissue_cert',
      });
      await reviewYesterday(context, id, {action: 'approve'});
    },
  },
];
