import { sendMessage } from '@data/endpoints/conversations';
import { addMessageToCache } from '@data/realtime/addMessageToCache';
import type { Message } from '@sidefoot/api-contract';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useStoredValue, type StoredValue } from '@ui/shared/hooks/useStoredValue';
import { useEffect } from 'react';

export type MessageDraft = Pick<
  Message,
  'clientMessageId' | 'body' | 'attachments' | 'replyToId' | 'replyTo'
>;

export interface OutgoingMessage {
  draft: MessageDraft;
  isSending: boolean;
  /** The failure of the last attempt. It is not kept across a restart. */
  error: Error | null;
}

interface OutgoingActions {
  /** Sending a draft again keeps its clientMessageId, so the server stores it once. */
  sendDraft: (draft: MessageDraft) => void;
  discardDraft: (draft: MessageDraft) => void;
}

const NO_DRAFTS: MessageDraft[] = [];

function getMutationKey(conversationId: string): string[] {
  return ['sendMessage', conversationId];
}

function excludeDrafts(drafts: MessageDraft[], excluded: MessageDraft[]): MessageDraft[] {
  return drafts.filter(draft =>
    excluded.every(({ clientMessageId }) => clientMessageId !== draft.clientMessageId),
  );
}

function useStoredDrafts(conversationId: string): StoredValue<MessageDraft[]> {
  return useStoredValue(`outgoingMessages:${conversationId}`, NO_DRAFTS);
}

/** Messages that are being sent or have failed. They survive a restart, and are never resent automatically. */
export function useOutgoingMessages(conversationId: string, history: Message[]): OutgoingMessage[] {
  const { value: storedDrafts, updateValue } = useStoredDrafts(conversationId);
  const attempts = useMutationState({
    filters: { mutationKey: getMutationKey(conversationId) },
    select: ({ state }): OutgoingMessage => ({
      draft: state.variables as MessageDraft,
      isSending: state.status !== 'error',
      error: state.error,
    }),
  });

  // A message whose response was lost counts as failed until it appears in the history.
  const drafts = excludeDrafts(storedDrafts, history);
  const hasDeliveredDrafts = drafts.length < storedDrafts.length;
  useEffect(() => {
    if (hasDeliveredDrafts) {
      updateValue(current => excludeDrafts(current, history));
    }
  }, [hasDeliveredDrafts, history, updateValue]);

  const lastAttempts = new Map(attempts.map(attempt => [attempt.draft.clientMessageId, attempt]));
  return drafts.map(
    draft => lastAttempts.get(draft.clientMessageId) ?? { draft, isSending: false, error: null },
  );
}

export function useOutgoingActions(conversationId: string): OutgoingActions {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const { updateValue } = useStoredDrafts(conversationId);

  function discardDraft(draft: MessageDraft): void {
    updateValue(current => excludeDrafts(current, [draft]));
  }

  const sendMutation = useMutation({
    mutationKey: getMutationKey(conversationId),
    mutationFn: ({ clientMessageId, body, replyToId, attachments }: MessageDraft) =>
      sendMessage(realtime, {
        conversationId,
        clientMessageId,
        body,
        replyToId,
        attachmentIds: attachments.map(attachment => attachment.id),
      }),
    onMutate: draft => updateValue(current => [...excludeDrafts(current, [draft]), draft]),
    async onSuccess(message, draft) {
      await addMessageToCache(queryClient, message);
      discardDraft(draft);
    },
  });

  return { sendDraft: sendMutation.mutate, discardDraft };
}
