import type {PhotoContent, PhotoSize} from '@lutong/contract';
import {getOnlyRow} from '../../db/sql';
import {lockAccount} from '../common/businessWrite';
import type {AccountContext, Context} from '../common/context';
import {consumeRateLimit} from '../common/rateLimits';
import {requireFound} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {resizeJpeg, sanitizeJpeg} from './jpeg';

const THUMBNAIL_EDGE_PIXELS = 320;

/** Counts the upload against the account's limit and returns a clean JPEG. */
export async function acceptUpload(
  context: AccountContext,
  upload: Buffer,
): Promise<Buffer> {
  await consumeRateLimit(
    context,
    'uploadsPerAccount',
    context.account.id,
    'upload_limit',
  );
  return sanitizeJpeg(upload);
}

/** A photo with a sender stays unattached until an application uses it. */
export async function insertPhoto(
  {db, now}: Context,
  jpeg: Buffer,
  senderPersonId: string | null = null,
): Promise<string> {
  const rows = await db('photos')
    .insert({
      jpeg,
      sender_person_id: senderPersonId,
      attached: senderPersonId === null,
      created_at: now,
    })
    .returning<{id: string}[]>('id');
  return getOnlyRow(rows).id;
}

/** The caller checks who may see the photo. */
export async function readPhoto(
  {db}: Context,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const {jpeg} = requireFound(
    await db('photos')
      .where({id: photoId})
      .first<{jpeg: Buffer} | undefined>('jpeg'),
  );
  return size === 'full' ? jpeg : resizeJpeg(jpeg, THUMBNAIL_EDGE_PIXELS);
}

export function toPhotoContent(jpeg: Buffer): PhotoContent {
  return {dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}`};
}

export async function saveAttachment(
  context: AccountContext,
  upload: Buffer,
): Promise<{id: string}> {
  const jpeg = await acceptUpload(context, upload);
  return runInTransaction(context, async transaction => {
    await lockAccount(transaction);
    return {id: await insertPhoto(transaction, jpeg, context.account.personId)};
  });
}

export async function getAttachment(
  context: AccountContext,
  photoId: string,
  size: PhotoSize,
): Promise<PhotoContent> {
  requireFound(
    await context
      .db('photos')
      .where({id: photoId, sender_person_id: context.account.personId})
      .first('id'),
  );
  return toPhotoContent(await readPhoto(context, photoId, size));
}
