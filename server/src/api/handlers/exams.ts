import {bookExam, cancelExamBooking} from '../../features/exams/bookExam';
import {listExamBookings} from '../../features/exams/examBookings';
import {listExamSites} from '../../features/exams/examSites';
import {listExamDates, listExamSlots} from '../../features/exams/examSlots';
import type {Handlers} from '../handlerTypes';

export const examHandlers = {
  listExamSites,
  listExamDates: async (context, {query}) => ({
    items: await listExamDates(context, query),
    next: null,
  }),
  listExamSlots: async (context, {query}) => ({
    items: await listExamSlots(context, query),
    next: null,
  }),
  listExamBookings: (context, {query}) =>
    listExamBookings(context, query.after),
  bookExam: (context, {body}) => bookExam(context, body.slotId),
  cancelExamBooking: (context, {params}) =>
    cancelExamBooking(context, params.id),
} satisfies Partial<Handlers>;
