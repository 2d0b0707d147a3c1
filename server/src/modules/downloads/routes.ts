import {
  idParamsSchema,
  signedLinkQuerySchema,
  PDF_MIME_TYPE,
  signedLinkSchema,
} from '@sidefoot/api-contract';
import formatContentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

import { openMediaFile, type MediaVariant } from '../../adapters/mediaStorage';
import type { ServiceContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { ApiServer } from '../../http/ApiServer';
import type { AttachmentRow } from '../media/service';
import { createSignedLink, getSignedAttachment, getVisibleAttachment } from './service';

/** An attachment never changes, so the phone may keep it as long as its cached messages. */
const DEVICE_CACHE_POLICY = 'private, max-age=604800, immutable';

export function registerDownloadRoutes(server: ApiServer, context: ServiceContext): void {
  const schema = { params: idParamsSchema };

  async function sendFile(
    reply: FastifyReply,
    attachment: AttachmentRow,
    variant: MediaVariant,
    cachePolicy = DEVICE_CACHE_POLICY,
  ): Promise<FastifyReply> {
    const content = await openMediaFile(context.config, attachment.id, variant);
    return reply
      .type(attachment.mime)
      .header('cache-control', cachePolicy)
      .header('content-disposition', formatContentDisposition(attachment.name, { type: 'inline' }))
      .send(content);
  }

  server.get('/media/:id', { schema }, async (request, reply) =>
    sendFile(reply, await getVisibleAttachment(context, request.userId, request.params.id), 'full'),
  );

  server.get('/media/:id/thumbnail', { schema }, async (request, reply) => {
    const attachment = await getVisibleAttachment(context, request.userId, request.params.id);
    if (attachment.mime === PDF_MIME_TYPE) {
      throw new ApiError('not_found', { reason: `mime ${attachment.mime} has no thumbnail` });
    }
    return sendFile(reply, attachment, 'thumbnail');
  });

  server.post(
    '/media/:id/link',
    { schema: { ...schema, response: { 200: signedLinkSchema } } },
    request => createSignedLink(context, request.userId, request.params.id),
  );

  server.get(
    '/media/:id/signed',
    { config: { isPublic: true }, schema: { ...schema, querystring: signedLinkQuerySchema } },
    async (request, reply) =>
      sendFile(
        reply,
        await getSignedAttachment(context, request.params.id, request.query.signature),
        'full',
        'no-store',
      ),
  );
}
