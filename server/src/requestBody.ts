import {promisify} from 'node:util';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import multer from 'multer';
import {
  MAX_JSON_BODY_BYTES,
  MAX_PHOTO_BYTES,
  PHOTO_FIELD_NAME,
} from '@lutong/contract';
import {createValidationRefusal, Refusal} from './features/common/refusal';

const MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + MAX_JSON_BODY_BYTES;

const parseJson = promisify(express.json({limit: MAX_JSON_BODY_BYTES}));
const parseText = promisify(
  express.text({type: '*/*', limit: MAX_JSON_BODY_BYTES}),
);
const parseForm = promisify(express.urlencoded({limit: MAX_JSON_BODY_BYTES}));
const parseMultipart = promisify(
  multer({limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0}}).single(
    PHOTO_FIELD_NAME,
  ),
);

function getDeclaredLength(request: Request): number {
  return Number(request.headers['content-length'] ?? 0);
}

async function parseBody(
  parse: typeof parseJson,
  request: Request,
  response: Response,
): Promise<void> {
  // The parsers would read an oversized body to its end before refusing it.
  if (getDeclaredLength(request) > MAX_JSON_BODY_BYTES) {
    throw new Refusal('request_too_large');
  }
  await parse(request, response);
  // They skip a body of another content type.
  if (request.body === undefined && getDeclaredLength(request) > 0) {
    throw new Refusal('malformed_request');
  }
}

export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  await parseBody(parseJson, request, response);
  return request.body ?? {};
}

/** For a signed message, whose signature covers the unparsed body. */
export async function readTextBody(
  request: Request,
  response: Response,
): Promise<string> {
  await parseBody(parseText, request, response);
  return request.body ?? '';
}

export const parseFormBody: RequestHandler = async (
  request,
  response,
  next,
) => {
  await parseBody(parseForm, request, response);
  next();
};

export async function readPhotoUpload(
  request: Request,
  response: Response,
): Promise<Buffer> {
  if (getDeclaredLength(request) > MAX_UPLOAD_BYTES) {
    throw new Refusal('photo_too_large');
  }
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
