import { createComment } from '@data/endpoints/posts';
import { queryKeys } from '@data/query/queryKeys';
import type { Comment } from '@sidefoot/api-contract';
import { COMMENT_BODY_LENGTH } from '@sidefoot/api-contract/constants';
import { Composer } from '@ui/shared/composer/Composer';
import { useDraftText } from '@ui/shared/composer/useDraftText';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

interface CommentComposerProps {
  postId: string;
  autoFocus?: boolean;
  replyTarget: Comment | undefined;
  onReplyEnd: () => void;
  onSent: (commentId: string) => void;
}

export function CommentComposer({
  postId,
  autoFocus,
  replyTarget,
  onReplyEnd,
  onSent,
}: CommentComposerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useDraftText(postId);
  const [idempotencyKey, setIdempotencyKey] = useState(() => generateUuid());
  const latestText = useRef(text);

  /** A key belongs to one text, so that only an unchanged retry counts as a repeat. */
  function changeText(nextText: string): void {
    latestText.current = nextText;
    setText(nextText);
    setIdempotencyKey(generateUuid());
  }

  const commentMutation = useApiMutation(queryKeys.allGroups, async api => {
    const comment = await createComment(
      api,
      postId,
      { body: text, parentCommentId: replyTarget?.id },
      idempotencyKey,
    );
    // The user may have kept typing while the request was running.
    changeText(latestText.current.replace(text, '').trimStart());
    onReplyEnd();
    onSent(comment.id);
  });

  return (
    <Composer
      placeholder={t('groups.comment.placeholder')}
      text={text}
      autoFocus={autoFocus}
      maxLength={COMMENT_BODY_LENGTH.max}
      canSend={text.trim() !== ''}
      isSending={commentMutation.isPending}
      reply={
        replyTarget && {
          id: replyTarget.id,
          title: replyTarget.author.displayName,
          text: replyTarget.body,
          onCancel: onReplyEnd,
        }
      }
      onChangeText={changeText}
      onSend={commentMutation.mutate}
    />
  );
}
