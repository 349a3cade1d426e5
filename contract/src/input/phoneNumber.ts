import {createIdentifierSchema, type ParseResult} from './identifier';

const MAINLAND_PREFIX = /^(\+86|0086|86(?=\d{11}$))?(0(?=1\d{10}$))?/;

function parsePhoneNumber(compact: string): ParseResult {
  const national = compact.replace(/[()]/g, '').replace(MAINLAND_PREFIX, '');
  if (/^(\+|00)[1-9]/.test(national)) {
    return {error: 'phone_foreign'};
  }
  if (!/^\d{11}$/.test(national)) {
    return {error: 'phone_length'};
  }
  return /^1[3-9]/.test(national) ? {value: national} : {error: 'phone_prefix'};
}

export const phoneNumberSchema = createIdentifierSchema(parsePhoneNumber);
