import {createIdentifierSchema, type ParseResult} from './identifier';
import type {InputErrorCode} from './inputErrors';

const VIN_LENGTH = 17;
const VIN_TAIL_LENGTH = 6;

export function getVinTail(vin: string): string {
  return vin.slice(-VIN_TAIL_LENGTH);
}

function parseVinCharacters(
  value: string,
  expectedLength: number,
  lengthError: InputErrorCode,
): ParseResult {
  if (/[^A-Z\d]/.test(value)) {
    return {error: 'vin_characters'};
  }
  if (/[IOQ]/.test(value)) {
    return {error: 'vin_letters'};
  }
  return value.length === expectedLength ? {value} : {error: lengthError};
}

export const vinSchema = createIdentifierSchema(compact =>
  parseVinCharacters(compact, VIN_LENGTH, 'vin_length'),
);

/** A pasted full VIN is reduced to its tail. */
export const vinTailSchema = createIdentifierSchema(compact =>
  parseVinCharacters(
    compact.length === VIN_LENGTH ? getVinTail(compact) : compact,
    VIN_TAIL_LENGTH,
    'vin_tail_length',
  ),
);
