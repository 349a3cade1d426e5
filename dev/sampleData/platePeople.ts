import {appendIdCheckCharacter} from '@lutong/contract';
import {requireFound} from '../../server/src/features/common/refusal';
import {holdPlate} from '../../server/src/features/plates/holdPlate';
import {openPlatePick} from '../../server/src/features/plates/platePick';
import {importRows} from '../seeding/importRows';
import {buildInvoiceRow} from '../seeding/invoiceRows';
import {BEIJING, SHANGHAI} from './regions';
import type {SamplePerson} from './samplePerson';

export const PLATE_PEOPLE: SamplePerson[] = [
  {
    phone: '13800000043',
    name: '高思远',
    idNumber: appendIdCheckCharacter('11019919910705043'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose:
      'Can pick plates: invoice 04300001 with VIN LZZAB41C7V0430001, and, from a series of only seven numbers, invoice 04300002 with VIN LZZAB41C7V0430002.',
    async loadRecords(context, person) {
      await importRows(context, 'invoices', [
        buildInvoiceRow(person, context.today, {
          number: '04300001',
          vin: 'LZZAB41C7V0430001',
        }),
        buildInvoiceRow(person, context.today, {
          number: '04300002',
          vin: 'LZZAB41C7V0430002',
          region: SHANGHAI,
        }),
      ]);
    },
  },
  {
    phone: '13800000044',
    name: '许静',
    idNumber: appendIdCheckCharacter('11019919861119044'),
    homeRegion: BEIJING,
    verification: 'verified',
    purpose: 'Holds a new-energy plate for a car that is not registered yet.',
    async loadRecords(context, person) {
      const invoiceNumber = '27112000000004400001';
      const vin = 'LZZCE6DB2V0440001';
      await importRows(context, 'invoices', [
        buildInvoiceRow(person, context.today, {
          number: invoiceNumber,
          vin,
          model: '比亚迪 海豹',
          plate_type: '52',
        }),
      ]);
      const pick = await openPlatePick(context, {invoiceNumber, vin});
      await holdPlate(context, pick.id, requireFound(pick.candidates[0]).id);
    },
  },
];
