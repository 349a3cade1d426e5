import {cityImport} from './cities';
import {evidencePhotoImport} from './evidencePhotos';
import {examResultImport} from './examResults';
import {examSiteImport} from './examSites';
import {examSlotImport} from './examSlots';
import {holidayImport} from './holidays';
import {invoiceImport} from './invoices';
import {licenceImport} from './licences';
import {officeExceptionImport} from './officeExceptions';
import {officeImport} from './offices';
import {plateSeriesImport} from './plateSeries';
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
  'exam-sites': examSiteImport,
  'exam-slots': examSlotImport,
  'exam-results': examResultImport,
  invoices: invoiceImport,
  'plate-series': plateSeriesImport,
};

export type ImportKindName = keyof typeof IMPORT_KINDS;
