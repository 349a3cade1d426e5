import {z} from 'zod';
import {userSchema} from '../account/schemas';
import {licenceSchema} from '../licence/schemas';
import {regionCodeSchema, regionFeatureSchema} from '../regions/schemas';
import {vehicleSchema} from '../vehicles/schemas';

export const homeSchema = z.object({
  user: userSchema,
  vehicles: z.array(vehicleSchema),
  licence: licenceSchema.nullable(),
  violations: z.object({
    unhandledCount: z.int(),
    unpaidCount: z.int(),
    regions: z.array(regionCodeSchema),
  }),
  unreadCount: z.int(),
  regionFeatures: z
    .array(regionFeatureSchema)
    .describe("The switches that apply to the regions of the user's records"),
});
export type Home = z.infer<typeof homeSchema>;
