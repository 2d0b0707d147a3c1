import { ApiError } from '@data/api/errors';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { Column, Row } from '@ui/shared/components/Stack';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCopyText } from '../hooks/useCopyText';
import { useOutgoingActions, type OutgoingMessage } from '../hooks/useOutgoingMessages';
import { MessageBubble } from './MessageBubble';

interface OutgoingMessageItemProps {
  conversationId: string;
  message: OutgoingMessage;
}

export function OutgoingMessageItem({
  conversationId,
  message: { submission, replyTo, isSending, error },
}: OutgoingMessageItemProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const copyText = useCopyText();
  const { sendSubmission, discardSubmission } = useOutgoingActions(conversationId);

  function confirmDiscard(): void {
    askConfirmation({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('chat.discard'),
      isDestructive: true,
      onConfirm: () => discardSubmission(submission),
    });
  }

  return (
    <Column style={styles.message}>
      <MessageBubble content={{ ...submission, replyTo }} isOwn />
      {isSending ? (
        <AppText variant="caption" color="textSecondary" style={styles.status}>
          {t('chat.sending')}
        </AppText>
      ) : (
        <>
          <AppText role="alert" variant="caption" color="danger" style={styles.status}>
            {error instanceof ApiError ? error.body.userMessage : t('chat.notSent')}
          </AppText>
          <Row gap="xxs" wraps style={styles.actions}>
            <Button variant="text" isCompact label={t('chat.discard')} onPress={confirmDiscard} />
            {submission.body !== '' && (
              <Button
                variant="text"
                isCompact
                label={t('chat.copy')}
                onPress={() => copyText(submission.body)}
              />
            )}
            <Button
              variant="text"
              isCompact
              icon="refresh"
              label={t('common.retry')}
              requiresNetwork
              onPress={() => sendSubmission(submission)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', paddingTop: spacing.xs, paddingLeft: spacing.xxxl },
  status: { paddingTop: spacing.xs, textAlign: 'right' },
  actions: { justifyContent: 'flex-end' },
});
