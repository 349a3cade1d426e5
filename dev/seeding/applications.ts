import {applicationRequestSchema, type Application} from '@lutong/contract';
import {
  reviewApplication,
  type Review,
} from '../../server/src/features/applications/reviewActions';
import {submitApplication} from '../../server/src/features/applications/submitApplication';
import type {
  AccountContext,
  Context,
} from '../../server/src/features/common/context';
import {insertPhoto} from '../../server/src/features/photos/photos';
import {drawJpeg} from './pictures';

let letter: Promise<Buffer> | undefined;

/** A page with lines of text and a round red stamp. */
function drawLetter(): Promise<Buffer> {
  return drawJpeg(450, 600, (x, y) => {
    if (Math.abs(Math.hypot(x - 0.7, (y - 0.8) / 0.75) - 0.13) < 0.008) {
      return [200, 40, 40];
    }
    const isHeading = Math.abs(x - 0.5) < 0.2 && Math.abs(y - 0.17) < 0.015;
    const isLine =
      Math.abs(x - 0.5) < 0.38 && y > 0.27 && y < 0.66 && y % 0.07 < 0.014;
    return isHeading || isLine ? [120, 128, 140] : [238, 233, 220];
  });
}

export async function insertProof(context: AccountContext): Promise<string> {
  letter ??= drawLetter();
  return insertPhoto(context, await letter, context.account.personId);
}

/** Submits `request` with one new photo. */
export async function insertApplication(
  context: AccountContext,
  request: object,
): Promise<Application> {
  return submitApplication(
    context,
    applicationRequestSchema.parse({
      attachments: [await insertProof(context)],
      acknowledged: true,
      ...request,
    }),
  );
}

/** Takes the application as the reviewer `username`, then applies `reviews`. */
export async function takeApplication(
  context: Context,
  username: string,
  applicationId: string,
  ...reviews: Review[]
): Promise<void> {
  const staff = await context.db('staff').where({username}).first();
  for (const review of [{action: 'take'} as const, ...reviews]) {
    await reviewApplication({...context, staff}, applicationId, review);
  }
}
