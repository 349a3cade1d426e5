import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../common/limits';

const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
// The two joiners are not listed: emoji and some scripts need them.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// PostgreSQL rejects NUL and unpaired surrogates. Tabs and line breaks pass.
const UNSTORABLE_CHARACTER =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff\ufffd]/u;
const NAME_SEPARATOR = /\s*[·•・･‧∙⋅．]\s*/g;
const CHINESE_NAME = /^[\s·\u3400-\u9fff\u{20000}-\u{3ffff}]+$/u;
const NON_NAME_CHARACTER =
  /[\d!"#$%&*+/:;<=>?@[\\\]^_`{|}~\u{1f000}-\u{1faff}]/u;

/** Used instead of NFKC normalisation, which has crash reports on Android. */
export function toHalfWidth(text: string): string {
  if (text.search(FULL_WIDTH_ASCII) === -1) {
    return text;
  }
  return text.replace(FULL_WIDTH_ASCII, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Trimmed free text, possibly empty. `maxLength` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite(text => removeInvisibleCharacters(text).trim())
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'text_unreadable')
    .refine(
      text => text.length <= maxLength || Array.from(text).length <= maxLength,
      'too_long',
    );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required');
}

export const personNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH)
  .overwrite(name => {
    const halfWidth = toHalfWidth(name.replace(NAME_SEPARATOR, '·'));
    // Clerks pad two-character Chinese names with spaces to align columns.
    return halfWidth.replace(/\s+/g, CHINESE_NAME.test(halfWidth) ? '' : ' ');
  })
  .refine(name => !NON_NAME_CHARACTER.test(name), 'name_characters');
