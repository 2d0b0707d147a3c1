import type { Message } from '@sidefoot/api-contract';
import { MESSAGE_BODY_LENGTH } from '@sidefoot/api-contract/constants';
import { ActionSheet } from '@ui/shared/components/ActionSheet';
import { IconButton } from '@ui/shared/components/IconButton';
import { Composer } from '@ui/shared/composer/Composer';
import { useDraftText } from '@ui/shared/composer/useDraftText';
import { useDiscardGuard } from '@ui/shared/forms/useDiscardGuard';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { UploadList } from '@ui/shared/media/UploadList';
import type { Uploads } from '@ui/shared/media/useUploads';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useOutgoingActions } from '../hooks/useOutgoingMessages';
import { getPreviewText, toMessagePreview } from '../messagePreview';

interface MessageComposerProps {
  conversationId: string;
  uploads: Uploads;
  replyTarget: Message | undefined;
  onReplyEnd: () => void;
}

export function MessageComposer({
  conversationId,
  uploads,
  replyTarget,
  onReplyEnd,
}: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useDraftText(conversationId);
  const [isAttachSheetOpen, setIsAttachSheetOpen] = useState(false);
  const { sendSubmission } = useOutgoingActions(conversationId);
  const { camera, library, pdf } = uploads.picker.actions;
  const body = text.trim();
  const canAttach = isOnline && uploads.canAttach;
  // The text needs no guard: it is kept as a draft.
  useDiscardGuard(uploads.hasFiles, {
    title: t('media.discard.title'),
    message: t('media.discard.message'),
  });

  function sendMessage(): void {
    sendSubmission({
      clientMessageId: generateUuid(),
      body,
      attachments: uploads.attachments,
      replyToId: replyTarget?.id ?? null,
    });
    setText('');
    uploads.clearUploads();
    onReplyEnd();
  }

  return (
    <>
      <UploadList uploads={uploads} />
      <Composer
        placeholder={t('chat.placeholder')}
        text={text}
        maxLength={MESSAGE_BODY_LENGTH.max}
        canSend={uploads.isComplete && (body !== '' || uploads.attachments.length > 0)}
        reply={
          replyTarget && {
            id: replyTarget.id,
            title: replyTarget.author.displayName,
            text: getPreviewText(toMessagePreview(replyTarget)),
            onCancel: onReplyEnd,
          }
        }
        leadingButton={
          <IconButton
            icon="paperclip"
            isBordered
            label={t('media.attach')}
            isDisabled={!canAttach}
            onPress={() => setIsAttachSheetOpen(true)}
          />
        }
        inputButton={
          <IconButton
            icon="camera-outline"
            color="textSecondary"
            label={t('chat.camera')}
            isDisabled={!canAttach || camera.isDisabled}
            onPress={camera.onPress}
          />
        }
        onChangeText={setText}
        onSend={sendMessage}
      />
      <ActionSheet
        isOpen={isAttachSheetOpen}
        title={t('media.attach')}
        actions={[camera, library, pdf]}
        onClose={() => setIsAttachSheetOpen(false)}
      />
    </>
  );
}
