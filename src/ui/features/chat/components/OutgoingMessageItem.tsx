import { ApiError } from '@data/api/errors';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Column, Row } from '@ui/shared/components/Stack';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOutgoingActions, type OutgoingMessage } from '../hooks/useOutgoingMessages';
import { MessageBubble } from './MessageBubble';

interface OutgoingMessageItemProps {
  conversationId: string;
  message: OutgoingMessage;
}

export function OutgoingMessageItem({
  conversationId,
  message: { draft, error },
}: OutgoingMessageItemProps): ReactNode {
  const { t } = useTranslation();
  const { sendDraft, discardDraft } = useOutgoingActions(conversationId);
  return (
    <Column style={styles.message}>
      <MessageBubble content={draft} isOwn />
      {error ? (
        <Row gap="xxs" wraps style={styles.actions}>
          <AppText role="alert" variant="caption" color="danger">
            {error instanceof ApiError ? error.body.userMessage : t('chat.notSent')}
          </AppText>
          <Button
            variant="text"
            isCompact
            label={t('chat.discard')}
            onPress={() => discardDraft(draft)}
          />
          <Button
            variant="text"
            isCompact
            icon="refresh"
            label={t('common.retry')}
            requiresNetwork
            onPress={() => sendDraft(draft)}
          />
        </Row>
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('chat.sending')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', paddingTop: spacing.xs, paddingLeft: spacing.xxxl },
  actions: { justifyContent: 'flex-end' },
});
