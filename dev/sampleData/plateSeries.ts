import type {Context} from '../../server/src/features/common/context';
import {importRows} from '../seeding/importRows';
import {BEIJING, SHANGHAI} from './regions';

export async function loadPlateSeries(context: Context): Promise<void> {
  await importRows(context, 'plate-series', [
    {
      region: BEIJING,
      plate_type: '02',
      first_number: '京N0K000',
      last_number: '京N9K999',
    },
    {
      region: BEIJING,
      plate_type: '52',
      first_number: '京AD60000',
      last_number: '京AD61999',
    },
    {
      region: SHANGHAI,
      plate_type: '02',
      first_number: '沪C7M001',
      last_number: '沪C7M007',
    },
  ]);
}
