import { runIdempotentWrite } from '../http/idempotency';
import type { RouteHandlers } from '../http/routeHandlers';
import { assertWithinUploadLimit, confirmUpload, storePhoto } from '../uploads/storage';
import { getPhoto } from './photoAccess';
import { readUploadForm } from './uploadForm';

export const photoRoutes = {
  uploadPhoto: async (context, { request }) => {
    await assertWithinUploadLimit(context);
    const { purpose, content } = await readUploadForm(request, context.language);
    const uploadId = await storePhoto(context, purpose, content);
    return runIdempotentWrite(context, { request, body: { purpose } }, (writeContext) =>
      confirmUpload(writeContext, uploadId),
    );
  },
  getPhoto: async (context, { params, query, reply }) => {
    const { content, isCacheable } = await getPhoto(context, params.id, query.size);
    if (isCacheable)
      reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' });
    return reply.type('image/jpeg').send(content);
  },
} satisfies Partial<RouteHandlers>;
