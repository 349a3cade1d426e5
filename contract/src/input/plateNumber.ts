import {PROVINCES} from '../regions/provinces';
import {createIdentifierSchema} from './identifier';
import type {InputErrorCode} from './inputErrors';

const PLATE_PREFIXES = new Set(PROVINCES.map(({platePrefix}) => platePrefix));
const EMBASSY_PLATE = /^(\d{6}使|使\d{6})$/;
const CONSULATE_PLATE = /^.\d{4}[A-HJ-NP-Z\d]领$/;
const PLATE_PARTS = /^.([A-Z\d]?)([A-Z\d]*)([挂学警港澳领]?)$/;

export function hasProvincePrefix(plateNumber: string): boolean {
  return PLATE_PREFIXES.has(plateNumber.charAt(0));
}

function findSerialError(serial: string): InputErrorCode | null {
  if (serial.length === 5) {
    return serial.replace(/\d/g, '').length > 2 ? 'plate_letter_count' : null;
  }
  if (serial.length === 6) {
    return /^([A-Z].\d{4}|\d{5}[A-Z])$/.test(serial)
      ? null
      : 'plate_new_energy';
  }
  return serial.length < 5 ? 'plate_too_short' : 'plate_too_long';
}

/** Checks the formats of GA 36, including those issued before 2018. */
function findPlateError(plate: string): InputErrorCode | null {
  if (plate.includes('使')) {
    return EMBASSY_PLATE.test(plate) ? null : 'plate_embassy';
  }
  if (!hasProvincePrefix(plate)) {
    return 'plate_province';
  }
  if (CONSULATE_PLATE.test(plate)) {
    return null;
  }
  const parts = PLATE_PARTS.exec(plate);
  if (!parts) {
    return 'plate_characters';
  }
  const [, authority = '', serial = '', suffix = ''] = parts;
  if (/[IO]/.test(serial)) {
    return serial.includes('I') ? 'plate_letter_i' : 'plate_letter_o';
  }
  if (!/[A-Z]/.test(authority)) {
    return 'plate_authority';
  }
  if (/[港澳]/.test(suffix) && !plate.startsWith('粤Z')) {
    return 'plate_cross_border';
  }
  if (suffix) {
    return serial.length === 4 ? null : 'plate_suffix_length';
  }
  return findSerialError(serial);
}

export const plateNumberSchema = createIdentifierSchema(value => {
  const error = findPlateError(value);
  return error ? {error} : {value};
});

/** Inserts the separator dot where the physical plate has it. */
export function formatPlateNumber(plateNumber: string): string {
  const prefix = plateNumber.endsWith('警') ? /^./ : /^(\D?\d{3}|\W[A-Z])(?=.)/;
  return plateNumber.replace(prefix, '$&·');
}
