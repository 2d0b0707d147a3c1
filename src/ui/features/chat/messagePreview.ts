import type { Message, MessagePreview } from '@sidefoot/api-contract';
import { i18n } from '@ui/shared/i18n';

export function toMessagePreview({
  author,
  body,
  attachments,
  createdAt,
}: Message): MessagePreview {
  return { author, body, attachmentMime: attachments[0]?.mime ?? null, createdAt };
}

export function getPreviewText({ body, attachmentMime }: MessagePreview): string {
  return (
    body.replace(/\s+/g, ' ') ||
    i18n.t(attachmentMime === 'application/pdf' ? 'chat.preview.pdf' : 'chat.preview.photo')
  );
}
