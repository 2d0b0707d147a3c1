import { sendMessage } from '@data/endpoints/conversations';
import { addMessageToCache } from '@data/realtime/addMessageToCache';
import type { Message } from '@sidefoot/api-contract';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useEffect } from 'react';

/** A failed message is kept this long after its screen is closed. */
const FAILED_MESSAGE_TTL_MS = 24 * 60 * 60_000;

export type MessageDraft = Pick<
  Message,
  'clientMessageId' | 'body' | 'attachments' | 'replyToId' | 'replyTo'
>;

export interface OutgoingMessage {
  draft: MessageDraft;
  /** Null while it is being sent. */
  error: Error | null;
}

interface OutgoingActions {
  /** Sending a draft again keeps its clientMessageId, so the server stores it once. */
  sendDraft: (draft: MessageDraft) => void;
  discardDraft: (draft: MessageDraft) => void;
}

function getMutationKey(conversationId: string): string[] {
  return ['sendMessage', conversationId];
}

function includesDraft(messages: MessageDraft[], { clientMessageId }: MessageDraft): boolean {
  return messages.some(message => message.clientMessageId === clientMessageId);
}

/** Removes the drafts that have the clientMessageId of one of `messages`. */
function removeDrafts(
  queryClient: QueryClient,
  conversationId: string,
  messages: MessageDraft[],
): void {
  const cache = queryClient.getMutationCache();
  for (const mutation of cache.findAll({ mutationKey: getMutationKey(conversationId) })) {
    if (includesDraft(messages, mutation.state.variables as MessageDraft)) {
      cache.remove(mutation);
    }
  }
}

/** Messages that are being sent or have failed. They live in the mutation cache, and are never resent automatically. */
export function useOutgoingMessages(conversationId: string, history: Message[]): OutgoingMessage[] {
  const queryClient = useQueryClient();
  const outgoingMessages = useMutationState({
    filters: {
      mutationKey: getMutationKey(conversationId),
      predicate: mutation =>
        mutation.state.status === 'pending' || mutation.state.status === 'error',
    },
    select: ({ state }) => ({ draft: state.variables as MessageDraft, error: state.error }),
  });

  // A message whose response was lost counts as failed, although the server has stored it.
  useEffect(
    () => removeDrafts(queryClient, conversationId, history),
    [queryClient, conversationId, history],
  );
  return outgoingMessages.filter(({ draft }) => !includesDraft(history, draft));
}

export function useOutgoingActions(conversationId: string): OutgoingActions {
  const { realtime } = useServices();
  const queryClient = useQueryClient();
  const mutationKey = getMutationKey(conversationId);

  const sendMutation = useMutation({
    mutationKey,
    gcTime: FAILED_MESSAGE_TTL_MS,
    mutationFn: ({ clientMessageId, body, replyToId, attachments }: MessageDraft) =>
      sendMessage(realtime, {
        conversationId,
        clientMessageId,
        body,
        replyToId,
        attachmentIds: attachments.map(attachment => attachment.id),
      }),
    onSuccess: message => addMessageToCache(queryClient, message),
  });

  function discardDraft(draft: MessageDraft): void {
    removeDrafts(queryClient, conversationId, [draft]);
  }

  function sendDraft(draft: MessageDraft): void {
    discardDraft(draft);
    sendMutation.mutate(draft);
  }

  return { sendDraft, discardDraft };
}
