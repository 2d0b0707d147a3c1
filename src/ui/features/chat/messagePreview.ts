import type { Message, MessagePreview } from '@sidefoot/api-contract';
import { PDF_MIME_TYPE } from '@sidefoot/api-contract/constants';
import { i18n } from '@ui/shared/i18n';

export function toMessagePreview({
  author,
  body,
  attachments,
  createdAt,
}: Message): MessagePreview {
  return { author, body, attachmentMime: attachments[0]?.mime ?? null, createdAt };
}

export function getPreviewText({
  body,
  attachmentMime,
}: Pick<MessagePreview, 'body' | 'attachmentMime'>): string {
  return (
    body.replace(/\s+/g, ' ') ||
    i18n.t(attachmentMime === PDF_MIME_TYPE ? 'chat.preview.pdf' : 'chat.preview.photo')
  );
}
