import { Touchable } from '@ui/shared/components/Touchable';
import { LinkedText } from '@ui/shared/links/LinkedText';
import { splitLinks } from '@ui/shared/links/splitLinks';
import { useOpenLink } from '@ui/shared/links/useOpenLink';
import { spacing } from '@ui/shared/theme';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface MessageBodyProps {
  body: string;
  isOwn: boolean;
  onLongPress?: () => void;
}

export function MessageBody({ body, isOwn, onLongPress }: MessageBodyProps): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  // A screen reader treats the button as one element, so each link is also an action, named by its URL.
  const linkActions = useMemo(
    () =>
      splitLinks(body).flatMap(({ text, url }) =>
        url ? { name: url, label: t('chat.messageActions.openLink', { link: text }) } : [],
      ),
    [body, t],
  );

  return (
    <Touchable
      accessibilityHint={onLongPress && t('chat.messageActions.hint')}
      accessibilityActions={[
        { name: 'longpress', label: t('chat.messageActions.title') },
        ...linkActions,
      ]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'longpress' ? onLongPress?.() : openLink(actionName)
      }
      hitSlop={spacing.xs}
      style={styles.body}
      onLongPress={onLongPress}
    >
      <LinkedText text={body} isOnPrimary={isOwn} onLinkLongPress={onLongPress} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
