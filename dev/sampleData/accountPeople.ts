import {appendIdCheckCharacter, DAY_MS} from '@lutong/contract';
import {importRows} from '../seeding/importRows';
import {buildVehicleRow} from '../seeding/registryRows';
import {BEIJING, SHANGHAI, SHENZHEN} from './regions';
import type {SamplePerson} from './samplePerson';

export const ACCOUNT_PEOPLE: SamplePerson[] = [
  {
    phone: '13800000011',
    name: '陈思远',
    idNumber: appendIdCheckCharacter('11019919950723003'),
    homeRegion: BEIJING,
    verification: null,
    purpose:
      'Not registered. Register, approve at the desk, then link 京N6T208 (VIN tail 120877).',
    async loadRecords(context, person) {
      await importRows(context, 'vehicles', [
        buildVehicleRow(person, context.today, {
          plate_number: '京N6T208',
          vin: 'LZZTE24B5M0120877',
          model: '吉利 星瑞',
        }),
      ]);
    },
  },
  {
    phone: '13800000012',
    name: '刘雨桐',
    idNumber: appendIdCheckCharacter('31019919980214002'),
    homeRegion: SHANGHAI,
    verification: 'pending_verification',
    purpose: 'Waiting for the identity check: can browse, but not link.',
  },
  {
    phone: '13800000013',
    name: '黄俊杰',
    idNumber: appendIdCheckCharacter('44039919910509001'),
    homeRegion: SHENZHEN,
    verification: 'rejected',
    purpose: 'Identity rejected: correct it and resubmit.',
  },
  {
    phone: '13800000014',
    name: '孙慧敏',
    idNumber: appendIdCheckCharacter('11019919761130004'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose: 'Unused for 120 days, so signing in also asks for the ID number.',
    async loadRecords({db, now, account}) {
      await db('accounts')
        .where({id: account.id})
        .update({last_used_at: new Date(now.getTime() - 120 * DAY_MS)});
    },
  },
];
