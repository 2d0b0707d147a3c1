import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import { spacing } from '../theme';
import { Notice } from './Notice';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query whose cached data is on screen. */
  savedAtMs?: number;
  /** For a banner outside a container that has the screen gutter. */
  hasMargin?: boolean;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({ savedAtMs, hasMargin }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  const message = savedAtMs
    ? t('common.offline.savedAt', { time: formatInstant(new Date(savedAtMs)) })
    : t('common.offline.readOnly');
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offline.label')}
      message={message}
      style={hasMargin && styles.margin}
    />
  );
}

const styles = StyleSheet.create({
  margin: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
