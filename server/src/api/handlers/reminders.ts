import {
  listReminders,
  markReminderRead,
} from '../../features/reminders/reminderList';
import type {Handlers} from '../handlerTypes';

export const reminderHandlers = {
  listReminders: (context, {query}) => listReminders(context, query.after),
  markReminderRead: (context, {params}) => markReminderRead(context, params.id),
} satisfies Partial<Handlers>;
