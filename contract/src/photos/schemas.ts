import {z} from 'zod';

export const photoQuerySchema = z.object({
  size: z.enum(['thumbnail', 'full']).default('full'),
});
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

// A data URI keeps the photo out of the native image loaders' disk caches,
// which sign-out cannot clear.
export const photoContentSchema = z.object({dataUri: z.string()});
export type PhotoContent = z.infer<typeof photoContentSchema>;
