import {api, defineMutation, definePagedQuery} from './api';

export const remindersApi = api.injectEndpoints({
  endpoints: build => ({
    listReminders: definePagedQuery(build, 'listReminders', ['Reminders']),
    markReminderRead: defineMutation(build, 'markReminderRead', ['Reminders']),
  }),
}).endpoints;
