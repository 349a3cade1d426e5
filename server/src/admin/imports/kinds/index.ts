import {cityImport} from './cities';
import {evidencePhotoImport} from './evidencePhotos';
import {holidayImport} from './holidays';
import {licenceImport} from './licences';
import {officeExceptionImport} from './officeExceptions';
import {officeImport} from './offices';
import {vehicleImport} from './vehicles';
import {violationImport} from './violations';

export const IMPORT_KINDS = {
  cities: cityImport,
  vehicles: vehicleImport,
  licences: licenceImport,
  violations: violationImport,
  'evidence-photos': evidencePhotoImport,
  offices: officeImport,
  'office-exceptions': officeExceptionImport,
  holidays: holidayImport,
};

export type ImportKindName = keyof typeof IMPORT_KINDS;
