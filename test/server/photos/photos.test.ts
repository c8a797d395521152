import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  cancelRequest,
  fetchPhoto,
  getPhotoStatus,
  listAuditEntries,
  reportOrder,
  uploadJpeg,
} from '../../support/apiActions';
import {
  buildRequestBody,
  createJpeg,
  createOrder,
  createUser,
  createVerifiedWorker,
  moveNorth,
  publishRequest,
} from '../../support/builders';
import { DAY_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

const server = await startServerForFile();
let customer;
let operator;

beforeEach(async () => {
  customer = await createUser(server, 'customer');
  operator = await createUser(server, 'operator');
});

function createImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function uploadAndDownload(content, query = '') {
  const response = await fetchPhoto(
    customer,
    (await customer.uploadPhoto('request', content)) + query,
  );
  return sharp(Buffer.from(await response.arrayBuffer()));
}

async function getBrightness(image, left, top) {
  const [brightness] = await image
    .clone()
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return brightness;
}

function listPhotoStatuses(accounts, photoUrl) {
  return Promise.all(accounts.map((account) => getPhotoStatus(account, photoUrl)));
}

async function listStoredFiles(photoUrl) {
  const fileNames = await readdir(server.photoDirectory, { recursive: true });
  return fileNames.filter((fileName) => fileName.includes(path.basename(photoUrl)));
}

describe('encoding', () => {
  // The stored pixels are 80 × 40, with a black square in the top left corner.
  test.each([
    [1, 80, 5, 5],
    [2, 80, 75, 5],
    [3, 80, 75, 35],
    [4, 80, 5, 35],
    [5, 40, 5, 5],
    [6, 40, 35, 5],
    [7, 40, 35, 75],
    [8, 40, 5, 75],
  ])('EXIF orientation %i is turned upright', async (orientation, expectedWidth, left, top) => {
    const square = await createImage(16, 16, 'black').png().toBuffer();
    const original = createImage(80, 40).composite([{ input: square, left: 0, top: 0 }]);
    const image = await uploadAndDownload(
      await original.withMetadata({ orientation }).jpeg().toBuffer(),
    );

    expect((await image.metadata()).width).toBe(expectedWidth);
    expect(await getBrightness(image, left, top)).toBeLessThan(30);
  });

  test('metadata, with its GPS position, is removed', async () => {
    const original = await createImage(64, 48)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect(await sharp(original).metadata()).toHaveProperty('exif');
    expect(await (await uploadAndDownload(original)).metadata()).not.toHaveProperty('exif');
  });

  test.each(['png', 'webp'])('a transparent %s becomes a JPEG on white', async (format) => {
    const image = await uploadAndDownload(
      await createImage(8, 8, '#00000000').toFormat(format).toBuffer(),
    );

    expect((await image.metadata()).format).toBe('jpeg');
    expect(await getBrightness(image, 4, 4)).toBe(255);
  });

  test.each([
    ['', 1600],
    ['?size=thumbnail', 400],
  ])('the query %j gives a long edge of %i pixels', async (query, width) => {
    const image = await uploadAndDownload(await createJpeg(2000, 500), query);

    expect(await image.metadata()).toMatchObject({ width, height: width / 4 });
  });
});

describe('limits', () => {
  test.each([
    [
      'an SVG',
      /JPEG、PNG 或 WebP/,
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a GIF', /JPEG、PNG 或 WebP/, () => createImage(8, 8).gif().toBuffer()],
    ['a TIFF', /JPEG、PNG 或 WebP/, () => createImage(8, 8).tiff().toBuffer()],
    ['an empty file', /打不开/, () => Buffer.alloc(0)],
    ['a truncated JPEG', /打不开/, async () => (await createJpeg(800, 600)).subarray(0, 1000)],
    ['a HEIC file', /HEIC/, () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['one byte over 15 MB', /15 MB/, () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['over 50 megapixels', /5000 万像素/, () => createJpeg(10_000, 5001)],
  ])('%s is refused with its cause', async (_name, expectedMessage, createContent) => {
    await expect(customer.uploadPhoto('request', await createContent())).rejects.toMatchObject({
      fields: { file: expect.stringMatching(expectedMessage) },
    });
  });

  test('exactly 15 MB is accepted', async () => {
    const content = Buffer.concat([await createJpeg()], MAX_PHOTO_BYTES);

    await expect(customer.uploadPhoto('request', content)).resolves.toMatch(/^\/uploads\//);
  });

  test('an unknown purpose is refused on its field', async () => {
    await expect(uploadJpeg(customer, 'banner')).rejects.toHaveProperty('fields.purpose');
  });

  test('a user gets 200 uploads a day', async () => {
    const earlierUpload = {
      ownerId: customer.id,
      purpose: 'chat',
      isStored: true,
      createdAt: server.clock.getNow(),
    };
    await server.db
      .insertInto('uploads')
      .values(Array.from({ length: 199 }, () => ({ ...earlierUpload, id: crypto.randomUUID() })))
      .execute();
    await uploadJpeg(customer, 'request');

    await expect(uploadJpeg(customer, 'request')).rejects.toMatchObject({ code: 'upload_limit' });
    server.clock.addSeconds(DAY_SECONDS);
    await expect(uploadJpeg(customer, 'request')).resolves.toMatch(/^\/uploads\//);
  });

  test('a request takes six photos', async () => {
    const photoUrls = await Promise.all(
      Array.from({ length: 7 }, () => uploadJpeg(customer, 'request')),
    );

    await expect(publishRequest(server, customer, { photoUrls })).rejects.toHaveProperty(
      'fields.photoUrls',
    );
    expect(
      (await publishRequest(server, customer, { photoUrls: photoUrls.slice(1) })).photoUrls,
    ).toEqual(photoUrls.slice(1));
  });
});

describe('access', () => {
  test('an unattached photo is served to its owner alone', async () => {
    expect(
      await listPhotoStatuses([customer, operator], await uploadJpeg(customer, 'request')),
    ).toEqual([200, 404]);
  });

  test("a request's photo is served to matching workers while it is open", async () => {
    const workers = [
      await createVerifiedWorker(server),
      await createVerifiedWorker(server, { baseLat: moveNorth(server.location, 15).lat }),
    ];
    const photoUrl = await uploadJpeg(customer, 'request');
    const { id } = await publishRequest(server, customer, { photoUrls: [photoUrl] });

    expect(await listPhotoStatuses(workers, photoUrl)).toEqual([200, 404]);
    await cancelRequest(customer, id);
    expect(await listPhotoStatuses(workers, photoUrl)).toEqual([404, 404]);
  });

  test('a photo edited out of a request is no longer served to workers', async () => {
    const photoUrl = await uploadJpeg(customer, 'request');
    const { id } = await publishRequest(server, customer, { photoUrls: [photoUrl] });
    await customer.callRoute('editRequest', {
      params: { id },
      body: await buildRequestBody(server),
    });

    expect(await getPhotoStatus(await createVerifiedWorker(server), photoUrl)).toBe(404);
  });

  test('an ID photo is served to its owner and operators, on record', async () => {
    const { worker } = await createOrder(server, { customer });
    const { idPhotoUrl } = (await worker.callRoute('getMe')).worker;

    expect(await listPhotoStatuses([worker, operator, customer], idPhotoUrl)).toEqual([
      200, 200, 404,
    ]);
    expect(await listAuditEntries(server, worker.id)).toContainEqual(
      expect.objectContaining({ actorId: operator.id, action: 'id_photo_viewed' }),
    );
  });

  test('an ID photo is encrypted in the store and never cached', async () => {
    const photoUrl = await uploadJpeg(customer, 'id');
    const [fileName] = await listStoredFiles(photoUrl);

    await expect(
      sharp(await readFile(path.join(server.photoDirectory, fileName))).metadata(),
    ).rejects.toThrow('unsupported image format');
    expect((await fetchPhoto(customer, photoUrl)).headers.get('cache-control')).toBe('no-store');
  });

  test("a report's photo is hidden from the other party", async () => {
    const { worker, order } = await createOrder(server, { customer });
    const photoUrl = await uploadJpeg(customer, 'order');
    await reportOrder(customer, order.id, [photoUrl]);

    expect(await listPhotoStatuses([operator, worker], photoUrl)).toEqual([200, 404]);
  });

  test('a portrait is served to any user until it is removed', async () => {
    const viewer = await createUser(server);
    const avatarUrl = await uploadJpeg(customer, 'avatar');
    await customer.callRoute('updateMe', { body: { avatarUrl } });

    expect(await getPhotoStatus(viewer, avatarUrl)).toBe(200);
    await customer.callRoute('updateMe', { body: { avatarUrl: null } });
    expect(await getPhotoStatus(viewer, avatarUrl)).toBe(404);
  });

  test("a record refuses another user's upload, and one made for another purpose", async () => {
    for (const photoUrl of [
      await uploadJpeg(operator, 'request'),
      await uploadJpeg(customer, 'id'),
    ]) {
      await expect(
        publishRequest(server, customer, { photoUrls: [photoUrl] }),
      ).rejects.toMatchObject({ code: 'photo_unavailable' });
    }
  });
});

test('an unattached photo is deleted after seven days, and an attached one stays', async () => {
  const photoUrls = [await uploadJpeg(customer, 'request')];
  const unattachedUrl = await uploadJpeg(customer, 'request');
  await server.advanceClock(6 * DAY_SECONDS);
  await publishRequest(server, customer, { photoUrls });
  await server.advanceClock(DAY_SECONDS);

  expect(await listStoredFiles(unattachedUrl)).toEqual([]);
  expect(await getPhotoStatus(customer, photoUrls[0])).toBe(200);
});
