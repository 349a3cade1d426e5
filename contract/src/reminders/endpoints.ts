import {z} from 'zod';
import type {EndpointTable} from '../common/endpoint';
import {
  createPageSchema,
  idParamsSchema,
  sequenceCursorSchema,
} from '../common/schemas';
import {reminderSchema} from './schemas';

export const reminderEndpoints = {
  listReminders: {
    method: 'get',
    path: '/reminders',
    summary: 'List reminders, newest first',
    access: 'account',
    query: z.object({after: sequenceCursorSchema.optional()}),
    response: createPageSchema(reminderSchema),
  },
  markReminderRead: {
    method: 'post',
    path: '/reminders/:id/read',
    summary: 'Mark a reminder as read',
    access: 'account',
    params: idParamsSchema,
    response: reminderSchema,
  },
} as const satisfies EndpointTable;
