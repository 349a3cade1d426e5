import {
  INPUT_ERROR_MESSAGES,
  REFUSALS,
  type InputErrorCode,
  type RefusalCode,
} from '@lutong/contract';

export const inputErrors: Record<InputErrorCode, string> = INPUT_ERROR_MESSAGES;

export const refusals = Object.fromEntries(
  Object.entries(REFUSALS).map(([code, [, message]]) => [code, message]),
) as Record<RefusalCode, string>;

/** The next step, shown under a refusal. */
export const refusalHints = {
  offline:
    'Reconnect to do this. Nothing is sent or queued while you are offline.',
  service_busy: 'What you entered is kept.',
  not_verified:
    'You can look around now. Linking and requests open once your identity check is approved.',
  region_disabled:
    'This region does not offer it in the app yet. A service office there can do it for you.',
  vehicle_not_owned:
    'Check the plate and its type. A recent transfer may not be recorded yet: try again in a few days, or ask at an office.',
  vin_tail_incorrect:
    'Copy them from the line marked 车辆识别代号 on the registration certificate.',
  vehicle_limit: 'Unlink one to make room. You can link it again later.',
  licence_not_owned:
    'Only your own licence can be linked. A new one may not be recorded yet: try again in a few days, or ask at an office.',
  file_number_incorrect:
    'Copy the 12 digits at the upper right of the second page.',
  registry_check_limit:
    'You can try again after midnight, Beijing time. If it is urgent, an office can help today.',
  driver_licence_invalid:
    'With an expired, suspended or revoked licence, a violation must be handled at an office.',
  points_limit: 'This violation must be handled at an office.',
  payment_pending:
    'Do not pay again. The fine shows as paid once the payment authority confirms it.',
  payment_mismatched:
    'Do not pay again. Take your payment record to an office to have it corrected.',
  slot_full: 'The last seat was just taken. Choose another time or date.',
  cancellation_closed:
    'Your seat is kept. If you do not attend, you will be marked absent.',
  invoice_not_owned:
    'Check both against the invoice. A new one may not be recorded yet: try again in a few days, or ask at an office.',
  plates_exhausted:
    'Numbers that others do not pick return within a day. Try again later, or ask at an office.',
  pattern_unmatched: 'Try more ? characters. No refresh was used.',
};
