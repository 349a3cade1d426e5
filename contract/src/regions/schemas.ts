import {z} from 'zod';
import {findProvince} from './provinces';

export const FEATURES = [
  'vehicles',
  'licence',
  'violations',
  'exams',
  'plate_pick',
  'plate_custom',
  'replacements',
  'deferrals',
] as const;

export const featureSchema = z.enum(FEATURES);
export type Feature = z.infer<typeof featureSchema>;

/** A six-digit GB/T 2260 code within one of the 31 provinces. */
export const regionCodeSchema = z
  .string('region_unknown')
  .refine(code => /^\d{6}$/.test(code) && findProvince(code), 'region_unknown');

export const regionSchema = z.object({
  code: regionCodeSchema,
  nameZh: z.string(),
  nameEn: z.string(),
});
export type Region = z.infer<typeof regionSchema>;

export const regionFeatureSchema = z.object({
  region: regionCodeSchema,
  feature: featureSchema,
  enabled: z.boolean(),
});
export type RegionFeature = z.infer<typeof regionFeatureSchema>;
