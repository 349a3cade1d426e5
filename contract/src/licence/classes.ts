import {createIdentifierSchema} from '../input/identifier';

const LICENCE_CLASSES = [
  'A1',
  'A2',
  'A3',
  'B1',
  'B2',
  'C1',
  'C2',
  'C3',
  'C4',
  'C5',
  'C6',
  'D',
  'E',
  'F',
  'M',
  'N',
  'P',
] as const;
export type LicenceClass = (typeof LICENCE_CLASSES)[number];

const CLASS_PATTERN = new RegExp(LICENCE_CLASSES.join('|'), 'g');

/** Splits a combination such as `C1D`. */
export function splitLicenceClasses(combination: string): LicenceClass[] {
  return (combination.match(CLASS_PATTERN) ?? []) as LicenceClass[];
}

export const licenceClassesSchema = createIdentifierSchema(compact => {
  const value = compact.replace(/[,+/、]/g, '');
  return value !== '' && splitLicenceClasses(value).join('') === value
    ? {value}
    : {error: 'licence_class_unknown'};
});
