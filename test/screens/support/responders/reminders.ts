import type {Responders} from '.';

export const reminderResponders = {
  listReminders: ({reminders = []}) => ({items: reminders, next: null}),
  markReminderRead: ({reminders}, {params}) =>
    Object.assign(
      reminders.find(({id}) => id === params.id),
      {read: true},
    ),
} satisfies Partial<Responders>;
