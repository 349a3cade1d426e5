import type {ExamBooking, ExamSlot} from '@lutong/contract';
import {START_TIME} from '../../../support/clock';
import {USER} from '../records';
import type {Responders} from '.';

export const EXAM_SLOT: ExamSlot = {
  id: '00000000-0000-4000-8000-000000000061',
  region: USER.homeRegion,
  siteId: '00000000-0000-4000-8000-000000000062',
  subject: 1,
  date: '2027-01-20',
  startsAt: '2027-01-20T09:00:00+08:00',
  capacity: 20,
  booked: 17,
};

export const EXAM_BOOKING: ExamBooking = {
  id: '00000000-0000-4000-8000-000000000063',
  userId: USER.id,
  slotId: EXAM_SLOT.id,
  state: 'booked',
  createdAt: START_TIME,
  subject: EXAM_SLOT.subject,
  startsAt: EXAM_SLOT.startsAt,
  siteName: '北苑考场',
  siteAddress: '北苑路 18 号',
};

export const examResponders = {
  listExamSites: ({user, examRegion = user.homeRegion}) => ({
    region: examRegion,
    items: [
      {
        id: EXAM_SLOT.siteId,
        name: EXAM_BOOKING.siteName,
        address: EXAM_BOOKING.siteAddress,
        subjects: [EXAM_SLOT.subject],
      },
    ],
    next: null,
  }),
  listExamDates: ({examSlot = EXAM_SLOT}) => ({
    items: [
      {date: examSlot.date, seatsLeft: examSlot.capacity - examSlot.booked},
    ],
    next: null,
  }),
  listExamSlots: ({examSlot = EXAM_SLOT}) => ({items: [examSlot], next: null}),
  listExamBookings: ({examBookings = []}) => ({
    items: examBookings,
    next: null,
  }),
  bookExam(records) {
    records.examBookings = [EXAM_BOOKING];
    return EXAM_BOOKING;
  },
  cancelExamBooking(records) {
    records.examBookings = [{...EXAM_BOOKING, state: 'cancelled'}];
    return records.examBookings[0];
  },
} satisfies Partial<Responders>;
