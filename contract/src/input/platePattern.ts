import {z} from 'zod';
import {createIdentifierSchema, type ParseResult} from './identifier';
import type {PlateType} from './plateType';

export const PLATE_WILDCARD = '?';

/** The number of characters after the province and the authority letter. */
export function getPlateSerialLength(plateType: PlateType): number {
  return plateType === '51' || plateType === '52' ? 6 : 5;
}

function parsePattern(value: string, plateType: PlateType): ParseResult {
  if (/[^A-Z\d?]/.test(value)) {
    return {error: 'pattern_characters'};
  }
  if (/[IO]/.test(value)) {
    return {error: value.includes('I') ? 'plate_letter_i' : 'plate_letter_o'};
  }
  if (value.length === getPlateSerialLength(plateType)) {
    return {value};
  }
  return value.length < getPlateSerialLength(plateType)
    ? {error: 'plate_too_short'}
    : {error: 'plate_too_long'};
}

/** A plate's serial, in which `?`, `*` or `_` matches any one character. */
export function createPlatePatternSchema(
  plateType: PlateType,
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(text => text.replace(/[*＊_＿]/g, PLATE_WILDCARD))
    .pipe(createIdentifierSchema(value => parsePattern(value, plateType)));
}
