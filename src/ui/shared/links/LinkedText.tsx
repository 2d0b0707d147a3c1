import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { splitLinks } from './splitLinks';
import { useOpenLink } from './useOpenLink';

interface LinkedTextProps {
  text: string;
  /** Set when the background is the primary color. */
  isOnPrimary?: boolean;
  isSelectable?: boolean;
  /** A link takes the touch, so a surrounding control does not receive its long press. */
  onLinkLongPress?: () => void;
}

/** Text that a user wrote, with tappable web links. */
export function LinkedText({
  text,
  isOnPrimary,
  isSelectable,
  onLinkLongPress,
}: LinkedTextProps): ReactNode {
  const openLink = useOpenLink();
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <AppText color={isOnPrimary ? 'onPrimary' : 'text'} selectable={isSelectable}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            color={isOnPrimary ? 'onPrimary' : 'primary'}
            style={styles.link}
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </AppText>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
