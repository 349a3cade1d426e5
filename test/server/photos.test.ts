import sharp from 'sharp';
import {MAX_PHOTO_BYTES, RATE_LIMITS} from '@lutong/contract';
import {drawPortrait} from '../../dev/seeding/pictures';
import {createUser} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

function createImage(width: number, height: number) {
  return sharp({create: {width, height, channels: 3, background: 'white'}});
}

async function uploadPhoto(photo: Buffer) {
  const user = await createUser(server);
  return {user, ...(await user.call('uploadAttachment', {photo}))};
}

test('a stored photo is upright and has no metadata', async () => {
  const original = await createImage(40, 20)
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {user, body} = await uploadPhoto(original);
  const {dataUri} = (await user.call('getAttachment', {params: body})).body;
  const metadata = await sharp(
    Buffer.from(dataUri.split(',')[1], 'base64'),
  ).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([
    20,
    40,
    undefined,
  ]);
});

test.each([
  ['a PNG', () => createImage(8, 8).png().toBuffer(), 'photo_invalid'],
  [
    'an SVG',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
      ),
    'photo_invalid',
  ],
  ['an empty file', () => Buffer.alloc(0), 'photo_invalid'],
  [
    'half a JPEG',
    async () => (await drawPortrait()).subarray(0, 2000),
    'photo_invalid',
  ],
  [
    '65 megapixels',
    () => createImage(10_000, 6500).jpeg().toBuffer(),
    'photo_too_many_pixels',
  ],
])('%s is refused', async (_name, createFile, code) => {
  expect((await uploadPhoto(await createFile())).body.code).toBe(code);
});

test.each([
  [MAX_PHOTO_BYTES, 200],
  [MAX_PHOTO_BYTES + 1, 413],
])('a JPEG of %i bytes gives %i', async (byteCount, status) => {
  const padded = Buffer.concat([await drawPortrait()], byteCount);
  expect((await uploadPhoto(padded)).status).toBe(status);
});

test('uploads are limited for each account', async () => {
  const user = await createUser(server);
  const photo = await createImage(8, 8).jpeg().toBuffer();
  const responses = await Promise.all(
    Array.from({length: RATE_LIMITS.uploadsPerAccount.maxCount + 1}, () =>
      user.call('uploadAttachment', {photo}),
    ),
  );
  expect(responses.filter(({status}) => status !== 200)).toMatchObject([
    {body: {code: 'upload_limit'}},
  ]);
});
