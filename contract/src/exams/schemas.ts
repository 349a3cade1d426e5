import {z} from 'zod';
import {idSchema, isoDateSchema, timestampSchema} from '../common/schemas';
import {regionCodeSchema} from '../regions/schemas';

export const EXAM_SUBJECTS = [1, 2, 3, 4] as const;
const examSubjectSchema = z.literal(EXAM_SUBJECTS);
export type ExamSubject = z.infer<typeof examSubjectSchema>;

const examSiteSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  subjects: z.array(examSubjectSchema).describe('Those with upcoming slots'),
});

export const examSiteListSchema = z.object({
  region: regionCodeSchema.describe('Where the user takes exams'),
  items: z.array(examSiteSchema),
  next: z.null(),
});
export type ExamSiteList = z.infer<typeof examSiteListSchema>;

export const examScheduleQuerySchema = z.object({
  siteId: idSchema,
  subject: z.coerce.number<ExamSubject>().pipe(examSubjectSchema),
});
export type ExamScheduleQuery = z.infer<typeof examScheduleQuerySchema>;

export const examDateSchema = z.object({
  date: isoDateSchema,
  seatsLeft: z.int(),
});
export type ExamDate = z.infer<typeof examDateSchema>;

export const examSlotSchema = z.object({
  id: idSchema,
  region: regionCodeSchema,
  siteId: idSchema,
  subject: examSubjectSchema,
  date: isoDateSchema,
  startsAt: timestampSchema,
  capacity: z.int(),
  booked: z.int(),
});
export type ExamSlot = z.infer<typeof examSlotSchema>;

export const examBookingSchema = z.object({
  id: idSchema,
  userId: idSchema,
  slotId: idSchema,
  state: z.enum(['booked', 'cancelled', 'attended', 'absent']),
  createdAt: timestampSchema,
  subject: examSubjectSchema,
  startsAt: timestampSchema,
  siteName: z.string(),
  siteAddress: z.string(),
});
export type ExamBooking = z.infer<typeof examBookingSchema>;
export type ExamBookingState = ExamBooking['state'];
