import {z} from 'zod';

/** Type codes of GA/T 16.7, most common first. */
export const PLATE_TYPES = [
  '02',
  '52',
  '01',
  '51',
  '07',
  '08',
  '13',
  '06',
  '15',
  '16',
  '17',
  '23',
  '24',
  '26',
  '27',
  '03',
  '04',
] as const;

export const plateTypeSchema = z.enum(PLATE_TYPES, 'plate_type_unknown');
export type PlateType = z.infer<typeof plateTypeSchema>;

const SPECIAL_FORMATS: [RegExp, PlateType[]][] = [
  [/使/, ['03']],
  [/领$/, ['04']],
  [/挂$/, ['15']],
  [/学$/, ['16', '17']],
  [/警$/, ['23', '24']],
  [/港$/, ['26']],
  [/澳$/, ['27']],
  [/^..[A-Z].{5}$/, ['52']],
  [/^.{7}[A-Z]$/, ['51']],
];
const ORDINARY_TYPES: PlateType[] = ['02', '01', '07', '08', '13', '06'];

/** The types that `plateNumber` can have, most likely first. */
export function listMatchingPlateTypes(plateNumber: string): PlateType[] {
  const format = SPECIAL_FORMATS.find(([pattern]) => pattern.test(plateNumber));
  return format?.[1] ?? ORDINARY_TYPES;
}
