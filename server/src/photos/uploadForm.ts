import { once } from 'node:events';

import type { MultipartFile } from '@fastify/multipart';
import { type Language, LIMITS, uploadInputSchema, type UploadPurpose } from '@jianglin/contract';
import type { FastifyRequest } from 'fastify';

import { ApiError, parseInput } from '../core/errors';

const MULTIPART_OVERHEAD_BYTES = 4096;

function throwMalformedForm(): never {
  throw new ApiError('malformed_request', 'file');
}

/** `toBuffer` alone waits for the whole of an oversized file, and can return it truncated. */
async function readFileContent(file: MultipartFile): Promise<Buffer> {
  const content = file.toBuffer();
  await Promise.race([content, once(file.file, 'limit')]).catch(() => {});
  if (file.file.truncated) throw new ApiError('photo_too_large', 'file');
  return content.catch(throwMalformedForm);
}

export async function readUploadForm(
  request: FastifyRequest,
  language: Language,
): Promise<{ purpose: UploadPurpose; content: Buffer }> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError('photo_too_large', 'file');
  }
  const file = (await request.file().catch(throwMalformedForm)) ?? throwMalformedForm();
  const content = await readFileContent(file);
  const purposeField = file.fields.purpose;
  const form = {
    purpose: purposeField && 'value' in purposeField ? purposeField.value : undefined,
  };
  return { ...parseInput(uploadInputSchema, form, language), content };
}
