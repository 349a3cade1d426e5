import {
  getVinTail,
  maskIdNumber,
  vehicleLinkSchema,
  type Licence,
  type Vehicle,
  type Verification,
} from '@lutong/contract';
import {savePerson} from '../../server/src/features/accounts/people';
import type {
  AccountContext,
  Context,
} from '../../server/src/features/common/context';
import {linkLicence} from '../../server/src/features/licence/linkLicence';
import {insertPhoto} from '../../server/src/features/photos/photos';
import {linkVehicle} from '../../server/src/features/vehicles/linkVehicle';
import {importRows, type CsvRow} from './importRows';
import {drawPortrait} from './pictures';

export interface Person {
  phone: string;
  name: string;
  idNumber: string;
  homeRegion: string;
}

let portrait: Promise<Buffer> | undefined;

export async function insertAccount(
  context: Context,
  person: Person,
  verification: Verification,
): Promise<AccountContext> {
  portrait ??= drawPortrait();
  const personId = await savePerson(context, person.idNumber);
  const [{id}] = await context
    .db('accounts')
    .insert({
      phone: person.phone,
      person_id: personId,
      name: person.name,
      id_number_masked: maskIdNumber(person.idNumber),
      home_region: person.homeRegion,
      verification,
      reject_reason:
        verification === 'rejected' ? '照片模糊，无法辨认面部。' : null,
      face_photo_id: await insertPhoto(context, await portrait),
      claim_submitted_at: context.now,
      created_at: context.now,
      last_used_at: context.now,
    })
    .returning('id');
  return {
    ...context,
    account: {id, personId, homeRegion: person.homeRegion, verification},
  };
}

export async function importAndLinkVehicle(
  context: AccountContext,
  row: CsvRow,
): Promise<Vehicle> {
  await importRows(context, 'vehicles', [row]);
  const link = {
    plateNumber: row.plate_number,
    plateType: row.plate_type,
    vinTail6: getVinTail(String(row.vin)),
  };
  return linkVehicle(context, vehicleLinkSchema.parse(link));
}

export async function importAndLinkLicence(
  context: AccountContext,
  row: CsvRow,
): Promise<Licence> {
  await importRows(context, 'licences', [row]);
  return linkLicence(context, {fileNumber: String(row.file_number)});
}
