import {z} from 'zod';
import type {EndpointTable} from '../common/endpoint';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  isoDateSchema,
  sequenceCursorSchema,
} from '../common/schemas';
import {
  examBookingSchema,
  examDateSchema,
  examScheduleQuerySchema,
  examSiteListSchema,
  examSlotSchema,
} from './schemas';

export const examEndpoints = {
  listExamSites: {
    method: 'get',
    path: '/exam-sites',
    summary: "List the sites of the user's exam region",
    access: 'account',
    response: examSiteListSchema,
  },
  listExamDates: {
    method: 'get',
    path: '/exam-dates',
    summary: "List a site's dates for a subject, for a year from tomorrow",
    access: 'account',
    query: examScheduleQuerySchema,
    response: createPageSchema(examDateSchema),
  },
  listExamSlots: {
    method: 'get',
    path: '/exam-slots',
    summary: "List a site's slots for a subject on one date",
    access: 'account',
    query: examScheduleQuerySchema.extend({date: isoDateSchema}),
    response: createPageSchema(examSlotSchema),
  },
  listExamBookings: {
    method: 'get',
    path: '/exam-bookings',
    summary: 'List the active bookings, then the others from newest to oldest',
    access: 'account',
    query: z.object({after: sequenceCursorSchema.optional()}),
    response: createPageSchema(examBookingSchema),
  },
  bookExam: {
    method: 'post',
    path: '/exam-bookings',
    summary: 'Book a seat in a slot',
    access: 'verified',
    body: z.object({slotId: idSchema}),
    businessWrite: true,
    response: examBookingSchema,
  },
  cancelExamBooking: {
    method: 'post',
    path: '/exam-bookings/:id/cancel',
    summary: 'Cancel a booking and free its seat',
    access: 'verified',
    params: idParamsSchema,
    businessWrite: true,
    response: examBookingSchema,
  },
} as const satisfies EndpointTable;
