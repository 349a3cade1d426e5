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

type PlateTypeList = [PlateType, ...PlateType[]];

const SPECIAL_FORMATS: [RegExp, PlateTypeList][] = [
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
const ORDINARY_TYPES: PlateTypeList = ['02', '01', '07', '08', '13', '06'];

/** The types that `plateNumber` can have, most likely first. */
export function listMatchingPlateTypes(plateNumber: string): PlateTypeList {
  const format = SPECIAL_FORMATS.find(([pattern]) => pattern.test(plateNumber));
  return format?.[1] ?? ORDINARY_TYPES;
}

/** The authority's names, as printed on documents and in registry files. */
export const PLATE_TYPE_NAMES_ZH: Record<PlateType, string> = {
  '01': '大型汽车',
  '02': '小型汽车',
  '03': '使馆汽车',
  '04': '领馆汽车',
  '06': '外籍汽车',
  '07': '普通摩托车',
  '08': '轻便摩托车',
  '13': '低速车',
  '15': '挂车',
  '16': '教练汽车',
  '17': '教练摩托车',
  '23': '警用汽车',
  '24': '警用摩托',
  '26': '香港入出境车',
  '27': '澳门入出境车',
  '51': '大型新能源汽车',
  '52': '小型新能源汽车',
};
