import {z} from 'zod';
import {MAX_IDENTIFIER_LENGTH} from '../common/limits';
import {idSchema, isoDateSchema} from '../common/schemas';
import {featureSchema, regionCodeSchema} from '../regions/schemas';

export const NEAREST_OFFICE_COUNT = 100;

const intervalSchema = z
  .tuple([z.int(), z.int()])
  .describe('Opening and closing time, in minutes after midnight in Beijing');
export type OpeningInterval = z.infer<typeof intervalSchema>;

const weeklyHoursSchema = z
  .array(z.array(intervalSchema))
  .length(7)
  .describe('The intervals of each weekday, Monday first');
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

const serviceLocationSchema = z.object({
  id: idSchema,
  region: regionCodeSchema,
  name: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  lat: z.number().describe('GCJ-02'),
  lng: z.number().describe('GCJ-02'),
  businessTypes: z.array(featureSchema),
  hours: z.string().describe('`weeklyHours` as text'),
  weeklyHours: weeklyHoursSchema,
  exceptions: z
    .array(
      z.object({
        date: isoDateSchema,
        intervals: z.array(intervalSchema),
        note: z.string().nullable(),
      }),
    )
    .describe('Dated changes of hours, from today on'),
});
export type ServiceLocation = z.infer<typeof serviceLocationSchema>;

const calendarDaySchema = z.object({
  date: isoDateSchema,
  kind: z.enum(['holiday', 'workday']),
  nameZh: z.string(),
  nameEn: z.string(),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

const calendarSchema = z
  .array(calendarDaySchema)
  .describe('Public holidays and make-up working days, from this year on');

export const locationPageSchema = z.object({
  items: z.array(serviceLocationSchema),
  next: z.string().nullable(),
  calendar: calendarSchema,
});
export type LocationPage = z.infer<typeof locationPageSchema>;

export const locationDetailSchema = serviceLocationSchema.extend({
  calendar: calendarSchema,
});
export type LocationDetail = z.infer<typeof locationDetailSchema>;

const listTextSchema = z
  .string('invalid')
  .max(MAX_IDENTIFIER_LENGTH, 'too_long');

export const locationQuerySchema = z.object({
  near: listTextSchema
    .regex(/^-?\d+(\.\d+)?, ?-?\d+(\.\d+)?$/, 'invalid')
    .transform(text => {
      const [lat, lng] = text.split(',');
      return {lat: Number(lat), lng: Number(lng)};
    })
    .refine(
      ({lat, lng}) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
      'invalid',
    )
    .optional()
    .describe('`lat,lng` in GCJ-02'),
  region: regionCodeSchema.optional(),
  business: z.enum(featureSchema.options, 'invalid').optional(),
  first: listTextSchema
    .transform(text => text.split(','))
    .pipe(z.array(regionCodeSchema))
    .optional()
    .describe('Comma-separated regions whose provinces form the first page'),
  after: regionCodeSchema.optional(),
});
export type LocationQuery = z.output<typeof locationQuerySchema>;
