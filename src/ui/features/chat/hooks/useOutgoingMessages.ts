import { sendMessage } from '@data/endpoints/conversations';
import { addMessageToCache } from '@data/realtime/addMessageToCache';
import { useNavigation } from '@react-navigation/native';
import type { Message, MessagePreview } from '@sidefoot/api-contract';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useShowToast } from '@ui/shared/components/ToastProvider';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useStoredValue, type StoredValue } from '@ui/shared/hooks/useStoredValue';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toMessagePreview } from '../messagePreview';

export type MessageSubmission = Pick<
  Message,
  'clientMessageId' | 'body' | 'attachments' | 'replyToId'
>;

export interface OutgoingMessage {
  submission: MessageSubmission;
  /** Read from the history, so that a deletion or a block removes the quote. */
  replyTo: MessagePreview | null;
  isSending: boolean;
  /** The failure of the last attempt. It is not kept across a restart. */
  error: Error | null;
}

interface OutgoingActions {
  /** Sending a submission again keeps its clientMessageId, so the server stores it once. */
  sendSubmission: (submission: MessageSubmission) => void;
  discardSubmission: (submission: MessageSubmission) => void;
}

const NO_SUBMISSIONS: MessageSubmission[] = [];

function getMutationKey(conversationId: string): string[] {
  return ['sendMessage', conversationId];
}

function excludeSubmissions(
  submissions: MessageSubmission[],
  excluded: MessageSubmission[],
): MessageSubmission[] {
  return submissions.filter(submission =>
    excluded.every(({ clientMessageId }) => clientMessageId !== submission.clientMessageId),
  );
}

function useStoredSubmissions(conversationId: string): StoredValue<MessageSubmission[]> {
  return useStoredValue(`outgoingMessages:${conversationId}`, NO_SUBMISSIONS);
}

/** Messages that are being sent or have failed. They survive a restart, and are never resent automatically. */
export function useOutgoingMessages(conversationId: string, history: Message[]): OutgoingMessage[] {
  const { value: storedSubmissions, updateValue } = useStoredSubmissions(conversationId);
  const attempts = useMutationState({
    filters: { mutationKey: getMutationKey(conversationId) },
    select: ({ state }) => ({
      clientMessageId: (state.variables as MessageSubmission).clientMessageId,
      isSending: state.status !== 'error',
      error: state.error,
    }),
  });

  // A message whose response was lost counts as failed until it appears in the history.
  const submissions = excludeSubmissions(storedSubmissions, history);
  const hasDeliveredSubmissions = submissions.length < storedSubmissions.length;
  useEffect(() => {
    if (hasDeliveredSubmissions) {
      updateValue(current => excludeSubmissions(current, history));
    }
  }, [hasDeliveredSubmissions, history, updateValue]);

  const lastAttempts = new Map(attempts.map(attempt => [attempt.clientMessageId, attempt]));
  return submissions.map(submission => {
    const { isSending = false, error = null } = lastAttempts.get(submission.clientMessageId) ?? {};
    const replyTarget = history.find(message => message.id === submission.replyToId);
    const replyTo = replyTarget ? toMessagePreview(replyTarget) : null;
    return { submission, replyTo, isSending, error };
  });
}

export function useOutgoingActions(conversationId: string): OutgoingActions {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const queryClient = useQueryClient();
  const { updateValue } = useStoredSubmissions(conversationId);

  function discardSubmission(submission: MessageSubmission): void {
    updateValue(current => excludeSubmissions(current, [submission]));
  }

  const sendMutation = useMutation({
    mutationKey: getMutationKey(conversationId),
    mutationFn: ({ clientMessageId, body, replyToId, attachments }: MessageSubmission) =>
      sendMessage(realtime, {
        conversationId,
        clientMessageId,
        body,
        replyToId,
        attachmentIds: attachments.map(attachment => attachment.id),
      }),
    onMutate: submission =>
      updateValue(current => [...excludeSubmissions(current, [submission]), submission]),
    async onSuccess(message, submission) {
      await addMessageToCache(queryClient, message);
      discardSubmission(submission);
    },
    onError() {
      if (!navigation.isFocused()) {
        showToast(t('chat.notSentToast'));
      }
    },
  });

  return { sendSubmission: sendMutation.mutate, discardSubmission };
}
