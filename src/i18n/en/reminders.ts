export {REMINDER_MESSAGES as reminderMessages} from '@lutong/contract';

export const reminders = {
  unread: 'New',
  emptyTitle: 'No reminders',
  emptyHint:
    'Due dates, new violations and news of your applications will appear here.',
};
