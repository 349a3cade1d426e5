import {z} from 'zod';

/** Every refusal code, with its HTTP status and English text. */
export const REFUSALS = {
  malformed_request: [400, 'The request could not be read'],
  session_expired: [401, 'Your session has ended. Please sign in again.'],
  registration_required: [403, 'Finish registering first'],
  not_verified: [403, 'Your identity must be verified first'],
  region_disabled: [403, 'Not yet available in your region'],
  not_found: [404, 'This record is not available'],
  idempotency_conflict: [
    409,
    'This form was already submitted with other details. Check the result before sending it again.',
  ],
  request_too_large: [413, 'The request is too large'],
  validation_failed: [422, 'Check the details you entered'],
  rate_limited: [429, 'Too many tries. Please try again later.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  service_busy: [503, 'Service busy, try again'],

  code_incorrect: [
    422,
    'That code is not right. Check the message and try again.',
  ],
  code_expired: [422, 'That code is no longer valid. Ask for a new one.'],
  code_attempts_exceeded: [429, 'Too many wrong tries. Ask for a new code.'],
  code_resend_too_soon: [
    429,
    'A code was just sent. Wait a minute before asking again.',
  ],
  code_daily_limit: [
    429,
    'No more codes can be sent to this number today. Try again tomorrow.',
  ],
  id_number_required: [
    422,
    'This account has not been used for a while. Enter its ID number.',
  ],
  id_number_incorrect: [422, 'That ID number does not match this account'],
  phone_not_confirmed: [422, 'Use the phone number that received the code'],
  already_verified: [
    409,
    'Your identity is already verified and cannot be changed here',
  ],

  photo_too_large: [413, 'The photo is larger than 5 MB. Take it again.'],
  photo_too_many_pixels: [
    422,
    'The photo has more than 64 megapixels. Use a smaller one.',
  ],
  photo_invalid: [422, 'The photo is not a complete JPEG. Take it again.'],
  upload_limit: [
    429,
    'You have uploaded too many photos today. Try again tomorrow.',
  ],

  vehicle_not_owned: [422, 'Vehicle not registered to you'],
  vin_tail_incorrect: [422, 'The last 6 characters of the VIN do not match'],
  vehicle_limit: [409, 'You have already linked 5 vehicles'],
  licence_not_owned: [422, 'Licence not registered to you'],
  file_number_incorrect: [422, 'The file number does not match your licence'],
  registry_check_limit: [429, 'Too many failed tries today'],

  violation_already_handled: [409, 'This violation has been handled'],
  driver_licence_required: [422, 'Link your licence first'],
  driver_licence_invalid: [422, 'Your licence is not valid'],
  points_limit: [409, 'This would take your licence over 12 points'],
  points_changed: [
    409,
    'The points have changed. Check them and confirm again.',
  ],
  violation_not_handled: [409, 'Handle the violation before paying'],
  nothing_to_pay: [409, 'There is nothing left to pay'],
  payment_pending: [409, 'Your payment is being confirmed'],
  payment_mismatched: [409, 'The amount received differs from the fine'],
  signature_invalid: [403, 'The signature does not match the message'],

  slot_full: [409, 'Slot full'],
  slot_closed: [422, 'An exam must be booked at least 1 day ahead'],
  slot_outside_region: [422, 'This site is outside your exam region'],
  subject_already_booked: [409, 'You already have a booking for this subject'],
  cancellation_closed: [
    409,
    'Cancellation is allowed until 24 h before the exam',
  ],

  invoice_not_owned: [422, 'No invoice in your name has this number and VIN'],
  vehicle_already_registered: [
    409,
    'This vehicle is already registered and has a plate',
  ],
  plates_exhausted: [409, 'No more plate numbers are available right now'],
  pattern_unmatched: [409, 'No available number matches this pattern'],
  plate_refresh_limit: [409, 'All 10 refreshes for today are used'],
  plate_already_held: [409, 'A plate is already held for this vehicle'],
  plate_not_offered: [409, 'This number is no longer on offer to you'],

  application_open: [409, 'A request for this is already in progress'],
  application_state_changed: [
    409,
    'This application has moved on, so that is no longer possible',
  ],
  attachment_missing: [
    422,
    'A photo is not uploaded. Retry, retake or remove it.',
  ],
  deferral_not_open: [
    422,
    'A deferral can be requested only from 90 days before the due date',
  ],
  deferral_not_required: [422, 'Your licence has no such due date to defer'],
  deferral_no_date_left: [
    422,
    'Over 3 years overdue, so no date is left to defer to',
  ],
  licence_revoked: [422, 'This cannot be requested for a revoked licence'],
  vehicle_scrapped: [422, 'This cannot be requested for a scrapped vehicle'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('An input error code for each invalid field'),
  details: z
    .record(z.string(), z.string())
    .optional()
    .describe('Facts for the next step, such as `region` or `resendAt`'),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;

export function isRefusalCode(code: string): code is RefusalCode {
  return code in REFUSALS;
}
