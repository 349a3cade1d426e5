import {z} from 'zod';
import {SIGN_IN_CODE_LENGTH} from '../common/limits';
import {idSchema, timestampSchema} from '../common/schemas';
import {createDigitsSchema} from '../input/identifier';
import {idNumberSchema} from '../input/idNumber';
import {phoneNumberSchema} from '../input/phoneNumber';
import {personNameSchema} from '../input/text';
import {regionCodeSchema} from '../regions/schemas';

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  name: z.string(),
  idNumberMasked: z.string(),
  verification: z.enum(['pending_verification', 'verified', 'rejected']),
  /** False until the current identity claim has its photo and can be reviewed. */
  hasFacePhoto: z.boolean(),
  rejectReason: z.string().nullable(),
  homeRegion: regionCodeSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
export type Verification = User['verification'];

export const codeRequestSchema = z.object({phone: phoneNumberSchema});

export const codeVerificationSchema = z.object({
  phone: phoneNumberSchema,
  code: createDigitsSchema(SIGN_IN_CODE_LENGTH, 'code_length'),
  idNumber: idNumberSchema.optional().describe('Unlocks a dormant account'),
  notMyAccount: z
    .boolean()
    .optional()
    .describe('Detaches the phone number from a dormant account'),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const registrationSchema = z.object({
  name: personNameSchema,
  idNumber: idNumberSchema,
  phone: phoneNumberSchema,
  homeRegion: regionCodeSchema,
});
export type Registration = z.infer<typeof registrationSchema>;
