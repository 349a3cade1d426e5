import {promisify} from 'node:util';
import express, {type Request, type Response} from 'express';
import multer from 'multer';
import {
  MAX_JSON_BODY_BYTES,
  MAX_PHOTO_BYTES,
  PHOTO_FIELD_NAME,
} from '@lutong/contract';
import {createValidationRefusal, Refusal} from '../features/common/refusal';

const parseJson = promisify(express.json({limit: MAX_JSON_BODY_BYTES}));
const parseText = promisify(
  express.text({type: '*/*', limit: MAX_JSON_BODY_BYTES}),
);
const parseMultipart = promisify(
  multer({limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0}}).single(
    PHOTO_FIELD_NAME,
  ),
);

export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  await parseJson(request, response);
  return request.body ?? {};
}

/** For a signed message, whose signature covers the unparsed body. */
export async function readTextBody(
  request: Request,
  response: Response,
): Promise<string> {
  await parseText(request, response);
  return request.body ?? '';
}

export async function readPhotoUpload(
  request: Request,
  response: Response,
): Promise<Buffer> {
  try {
    await parseMultipart(request, response);
  } catch (cause) {
    const isTooLarge = (cause as multer.MulterError).code === 'LIMIT_FILE_SIZE';
    throw new Refusal(isTooLarge ? 'photo_too_large' : 'malformed_request', {
      cause,
    });
  }
  if (!request.file) {
    throw createValidationRefusal({[PHOTO_FIELD_NAME]: 'required'});
  }
  return request.file.buffer;
}
