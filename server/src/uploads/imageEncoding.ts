import { LIMITS, type PhotoSize } from '@jianglin/contract';
import sharp from 'sharp';

import { ApiError } from '../core/errors';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 400 };
const HEIC_SIGNATURE = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;

// libvips also reads SVG, TIFF, GIF and more unless those loaders are blocked.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each photo is read once, so the operation cache would only hold memory.
sharp.cache(false);

function encodeJpeg(input: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE_PIXELS[size], MAX_EDGE_PIXELS[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

function throwUnreadablePhoto(): never {
  throw new ApiError('photo_unreadable', 'file');
}

/** Re-encodes an upload as upright JPEGs with no metadata. */
export async function encodePhoto(input: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (input.length === 0) throwUnreadablePhoto();
  if (HEIC_SIGNATURE.test(input.toString('latin1', 4, 12)))
    throw new ApiError('photo_heic', 'file');

  const { width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhoto);
  if (width * height > LIMITS.photoPixels) throw new ApiError('photo_too_many_pixels', 'file');

  const full = await encodeJpeg(input, 'full').catch(throwUnreadablePhoto);
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}
