import {getBeijingDayStart} from '../common/dates';
import {isoDateSchema} from '../common/schemas';
import {findProvince} from '../regions/provinces';
import {createIdentifierSchema, type ParseResult} from './identifier';

// ISO 7064 MOD 11-2, as GB 11643 applies it.
const CHECKSUM_WEIGHTS = [7, 9, 10, 5, 8, 4, 2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];
const CHECK_CHARACTERS = '10X98765432';

/** Hong Kong, Macau and Taiwan residents, and foreign permanent residents. */
const NON_PROVINCE_PREFIX = /^(81|82|83|9)/;

export function appendIdCheckCharacter(firstDigits: string): string {
  const sum = CHECKSUM_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(firstDigits[index]),
    0,
  );
  return firstDigits + CHECK_CHARACTERS[sum % 11];
}

function parseIdNumber(compact: string): ParseResult {
  const value = /^\d{15}$/.test(compact)
    ? appendIdCheckCharacter(`${compact.slice(0, 6)}19${compact.slice(6)}`)
    : compact.replace(/[×✕ⅩΧХ]$/, 'X');
  if (!/^\d+X?$/.test(value)) {
    return {error: 'id_characters'};
  }
  if (value.length !== 18) {
    return {error: 'id_length'};
  }
  if (!findProvince(value) && !NON_PROVINCE_PREFIX.test(value)) {
    return {error: 'id_province'};
  }
  const birthDate = `${value.slice(6, 10)}-${value.slice(10, 12)}-${value.slice(12, 14)}`;
  if (
    !isoDateSchema.safeParse(birthDate).success ||
    getBeijingDayStart(birthDate).getTime() > Date.now()
  ) {
    return {error: 'id_birth_date'};
  }
  return appendIdCheckCharacter(value.slice(0, 17)) === value
    ? {value}
    : {error: 'id_checksum'};
}

export const idNumberSchema = createIdentifierSchema(parseIdNumber);

/** Hides the county and the date of birth. */
export function maskIdNumber(idNumber: string): string {
  return `${idNumber.slice(0, 3)}${'*'.repeat(12)}${idNumber.slice(-3)}`;
}
