import {APPLICATION_TERMS} from '../applications/terms';
import type {ReminderContent} from './schemas';

/** The English text. Each `{{name}}` stands for one of the reminder's details. */
export const REMINDER_MESSAGES = {
  inspection_due: 'The inspection of {{plateNumber}} is due by {{dueDate}}.',
  insurance_due: 'The insurance of {{plateNumber}} ends on {{dueDate}}.',
  licence_expiry: 'Your licence must be renewed by {{dueDate}}.',
  review_due: 'Your licence review is due by {{dueDate}}.',
  medical_due: 'Your medical certificate is due by {{dueDate}}.',
  new_violation: 'A new violation was recorded for {{plateNumber}}.',
  points_high:
    'Your licence has {{pointsUsed}} of 12 points. At 12 it is withheld.',
  application_under_review:
    '{{applicationKind}}: your request is under review.',
  application_approved: '{{applicationKind}}: your request was approved.',
  application_rejected:
    '{{applicationKind}}: your request was rejected. Open it to see why.',
  application_completed:
    '{{applicationKind}}: your request is completed. Open it to see what that means.',
  application_withdrawn: '{{applicationKind}}: you withdrew your request.',
  identity_verified:
    'Your identity is verified. You can now link vehicles and your licence.',
  identity_rejected:
    'Your identity could not be confirmed. Correct your details and resubmit.',
  recovery_requested:
    'Another account has claimed your ID number. If it is approved, this account closes. If that was not you, contact an office now.',
  vehicle_transferred:
    '{{plateNumber}} has a new owner in the registry, so it was unlinked.',
  plate_hold_ended:
    'Your hold on {{plateNumber}} ended early because the registry changed. Open Plate Pick to see why.',
};

export function getReminderMessageKey(
  content: ReminderContent,
): keyof typeof REMINDER_MESSAGES {
  if (content.kind === 'application_update') {
    return `application_${content.details.state}`;
  }
  return content.kind === 'account_notice'
    ? content.details.notice
    : content.kind;
}

export function formatReminderMessage(content: ReminderContent): string {
  const details: Record<string, unknown> = {...content.details};
  if (content.kind === 'application_update') {
    details.applicationKind =
      APPLICATION_TERMS.en.kinds[content.details.applicationKind];
  }
  return REMINDER_MESSAGES[getReminderMessageKey(content)].replace(
    /{{(\w+)}}/g,
    (_match, name: string) => String(details[name]),
  );
}
