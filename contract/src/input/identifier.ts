import {z} from 'zod';
import {MAX_IDENTIFIER_LENGTH} from '../common/limits';
import type {InputErrorCode} from './inputErrors';
import {removeInvisibleCharacters, toHalfWidth} from './text';

export type ParseResult = {value: string} | {error: InputErrorCode};

const ALREADY_COMPACT = /^[\dA-Z\u4e00-\u9fff]*$/;
const SEPARATORS = /[\s·•・･‧∙⋅.。\-\u2010-\u2015−\u200c-\u200d]/g;

/** Upper-case and half-width, without separators or invisible characters. */
export function compactIdentifier(input: string): string {
  if (ALREADY_COMPACT.test(input)) {
    return input;
  }
  return toHalfWidth(removeInvisibleCharacters(input))
    .replace(SEPARATORS, '')
    .toUpperCase();
}

function findCommonError(compact: string): ParseResult | null {
  if (compact === '') {
    return {error: 'required'};
  }
  return compact.includes('*') ? {error: 'masked'} : null;
}

/** `parseCompact` receives the non-empty result of `compactIdentifier`. */
export function createIdentifierSchema(
  parseCompact: (compact: string) => ParseResult,
): z.ZodType<string, string> {
  return z
    .string({error: issue => (issue.input == null ? 'required' : 'invalid')})
    .max(MAX_IDENTIFIER_LENGTH, 'too_long')
    .transform((input, context) => {
      const compact = compactIdentifier(input);
      const result = findCommonError(compact) ?? parseCompact(compact);
      if ('error' in result) {
        context.addIssue({code: 'custom', message: result.error});
        return z.NEVER;
      }
      return result.value;
    });
}

export function createDigitsSchema(
  digitCount: number,
  error: InputErrorCode,
): z.ZodType<string, string> {
  return createIdentifierSchema(value =>
    value.length === digitCount && /^\d+$/.test(value) ? {value} : {error},
  );
}
