import multipart from '@fastify/multipart';
import { z } from 'zod';

import type { Context } from '../../context';
import { getViewer } from '../../http/authentication';
import type { HttpApp } from '../../http/http-app';
import { readIdentityImage, readPublicMedia } from './download-operations';
import { MULTIPART_OPTIONS, receiveFile, sendFile } from './media-transfer';
import { storeUpload } from './upload-operations';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const keyParamsSchema = z.object({
  key: z.string().regex(/^[\w.-]+$/, 'Expected characters of A-Z a-z 0-9 _ . -'),
});
const fileSchema = z.unknown().describe('The bytes of the file');

export async function registerMediaRoutes(app: HttpApp, context: Context): Promise<void> {
  await app.register(multipart, MULTIPART_OPTIONS);

  app.post(
    '/media',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Upload a photo, an ID image or a voice message',
        description: 'The body is multipart/form-data. Its field "file" holds a JPEG, or AAC in MP4 or ADTS.',
        querystring: z.object({ purpose: z.literal('identity').optional() }),
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async (request, reply) => {
      const ownerId = getViewer(request).userId;
      await context.rateLimiter.consumeQuota('uploads', ownerId);
      const filePath = await receiveFile(request);
      const url = await storeUpload(context, { ownerId, filePath, purpose: request.query.purpose });
      return reply.code(201).send({ url });
    },
  );

  app.get(
    '/media/:key',
    {
      config: { access: 'public', isExemptFromVisitorLimit: true },
      schema: {
        summary: 'Download a photo or a voice message',
        description:
          'For a WebP rendition of a photo, replace ".jpg" with ".card.webp" or ".thumbnail.webp".',
        params: keyParamsSchema,
        response: { 200: fileSchema, 206: fileSchema },
      },
    },
    async (request, reply) =>
      sendFile(reply, await readPublicMedia(context, request.params.key), IMMUTABLE_CACHE_CONTROL),
  );

  app.get(
    '/identity-images/:key',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Download an ID image, as its owner or a reviewer',
        params: keyParamsSchema,
        response: { 200: fileSchema },
      },
    },
    async (request, reply) =>
      sendFile(reply, await readIdentityImage(context, getViewer(request), request.params.key), 'no-store'),
  );
}
