/** Schemas report these codes; the values are the English text. */
export const INPUT_ERROR_MESSAGES = {
  required: 'This is required',
  invalid: 'This value is not valid',
  too_long: 'This is too long. Please shorten it.',
  text_unreadable: 'Remove the hidden or unreadable characters',
  masked: 'Type it in full, without the * that hide part of it',
  date_invalid: 'Enter a real date as year-month-day, such as 2027-03-15',
  region_unknown: 'Choose a mainland province or city',

  phone_foreign: 'Only mainland China mobile numbers (+86) can be used',
  phone_length: 'A mobile number has 11 digits',
  phone_prefix: 'A mobile number starts with 13 to 19',
  code_length: 'The code has 6 digits',
  name_characters:
    'Write the name as on the ID card, without digits or symbols',
  consent_required: 'Agree to the privacy notice to continue',

  id_length: 'An ID number has 18 characters. The last may be X.',
  id_characters: 'An ID number has only digits, and may end in X',
  id_province: 'The first two digits do not match a province',
  id_birth_date: 'The date of birth in this ID number is not possible',
  id_checksum: 'A character is mistyped. Check the number against the ID card.',

  plate_province: 'Start with the province, such as 京',
  plate_authority: 'A letter follows the province, as in 京A',
  plate_characters: 'Use only the letters and digits on the plate',
  plate_letter_i: 'The letter I is not used here. Did you mean the digit 1?',
  plate_letter_o: 'The letter O is not used here. Did you mean the digit 0?',
  plate_too_short:
    'Too short: five characters follow the first letter, or six on a green plate',
  plate_too_long:
    'Too long: five characters follow the first letter, or six on a green plate',
  plate_letter_count: 'At most two of the last five characters are letters',
  plate_new_energy:
    'Only green plates have six characters after the first letter, and those six start or end with a letter',
  plate_suffix_length:
    'Exactly four characters stand between the first letter and the final Chinese character',
  plate_cross_border: 'Plates that end in 港 or 澳 start with 粤Z',
  plate_embassy: 'An embassy plate has six digits and 使, with no province',
  plate_type_unknown: 'Choose a plate type, such as 02 for a small car',
  plate_type_mismatch: 'This plate type does not fit the plate number',

  vin_length: 'A VIN has 17 characters',
  vin_tail_length: 'Enter the last 6 characters of the VIN',
  vin_characters: 'A VIN has only letters and digits',
  vin_letters: 'A VIN never has I, O or Q. Did you mean 1 or 0?',

  file_number_length: 'The file number has 12 digits',
  licence_class_unknown: 'Use licence classes such as C1, A2 or C1D',

  invoice_length: 'An invoice number has 8 digits, or 20 on a digital invoice',
  invoice_code:
    'These 12 digits are the invoice code (发票代码). Enter the invoice number (发票号码) below it.',
  pattern_characters:
    'Use only letters, digits and ?, without the province and its letter',

  choice_required: 'Choose one to continue',
  note_required: 'Tell the reviewer what the reason is',
  photo_required: 'Add at least one photo',
  too_many_photos: 'At most 5 photos can be sent',
  date_out_of_range:
    'The date must be after the due date, at most 3 years later, and not in the past',
  acknowledgement_required: 'Confirm that you understand the driving ban',
  delivery_or_pickup: 'Give either a delivery address or a pickup office',
  pickup_office_invalid:
    'That office does not hand out this replacement. Choose another.',
} as const;

export type InputErrorCode = keyof typeof INPUT_ERROR_MESSAGES;

/** Maps a zod issue's message to a code; zod's own messages become `invalid`. */
export function toInputErrorCode(message: string): InputErrorCode {
  return message in INPUT_ERROR_MESSAGES
    ? (message as InputErrorCode)
    : 'invalid';
}
