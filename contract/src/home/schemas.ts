import {z} from 'zod';
import {userSchema} from '../account/schemas';
import {DEFERRAL_KINDS} from '../applications/kinds';
import {idSchema} from '../common/schemas';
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
    totalFine: z.int().describe('In yuan, handled or not'),
    regions: z.array(regionCodeSchema),
  }),
  openBusiness: z.object({
    deferrals: z.array(z.object({id: idSchema, kind: z.enum(DEFERRAL_KINDS)})),
    replacementCount: z.int(),
    examCount: z.int(),
    plateCount: z.int(),
  }),
  invoiceRegions: z
    .array(regionCodeSchema)
    .describe("Where the user's unregistered vehicles can pick a plate"),
  officeCount: z.int().describe("In the home region's province"),
  unreadCount: z.int(),
  regionFeatures: z
    .array(regionFeatureSchema)
    .describe("The switches that apply to the regions of the user's records"),
});
export type Home = z.infer<typeof homeSchema>;
