import type {ReactNode} from 'react';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  formatPlateNumber,
  getReminderMessageKey,
  type Reminder,
} from '@lutong/contract';
import {
  AppText,
  Card,
  Column,
  DEADLINE_ICONS,
  IconDisc,
  Row,
  StatusChip,
  type IconName,
} from '../../../components';
import {formatDate, formatOfficialTime} from '../../../i18n/format';

const KIND_ICONS: Record<Reminder['kind'], IconName> = {
  inspection_due: DEADLINE_ICONS.inspection,
  insurance_due: DEADLINE_ICONS.insurance,
  licence_expiry: DEADLINE_ICONS.renewal,
  review_due: DEADLINE_ICONS.review,
  medical_due: DEADLINE_ICONS.medical,
  new_violation: 'cctv',
  points_high: 'alert-outline',
  application_update: 'file-document-outline',
  account_notice: 'shield-account-outline',
};

function formatDetails(
  {details}: Reminder,
  t: TFunction,
): Record<string, unknown> {
  return {
    ...details,
    applicationKind:
      'applicationKind' in details &&
      t(`applicationKinds.${details.applicationKind}`),
    dueDate: 'dueDate' in details && formatDate(details.dueDate),
    plateNumber:
      'plateNumber' in details && formatPlateNumber(details.plateNumber ?? ''),
  };
}

export function ReminderCard({
  reminder,
  onPress,
}: {
  reminder: Reminder;
  onPress(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row>
        <IconDisc
          name={KIND_ICONS[reminder.kind] ?? 'bell-outline'}
          tone={reminder.read ? 'muted' : 'accent'}
        />
        <Column gap="xs" isFlexible>
          <AppText color={reminder.read ? 'muted' : 'text'}>
            {t(`reminderMessages.${getReminderMessageKey(reminder)}`, {
              replace: formatDetails(reminder, t),
              // For a kind that a later server adds.
              defaultValue: reminder.message,
            })}
          </AppText>
          <Row isSpread gap="xs">
            <AppText variant="caption" color="muted">
              {formatOfficialTime(reminder.createdAt)}
            </AppText>
            {!reminder.read && (
              <StatusChip label={t('reminders.unread')} tone="accent" />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
