import {cityImport} from './cities';
import {licenceImport} from './licences';
import {vehicleImport} from './vehicles';
import {violationImport} from './violations';

export const IMPORT_KINDS = {
  cities: cityImport,
  vehicles: vehicleImport,
  licences: licenceImport,
  violations: violationImport,
};

export type ImportKindName = keyof typeof IMPORT_KINDS;
