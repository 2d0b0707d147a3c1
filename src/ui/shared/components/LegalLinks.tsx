import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';
import { sizes, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const PAGES = ['terms', 'privacy'] as const;

/** Links to the server's Terms and Privacy Policy pages. */
export function LegalLinks({ color = 'textSecondary' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const showError = useShowError();
  return (
    <Row gap="md" wraps style={styles.links}>
      {PAGES.map(page => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => Linking.openURL(`${apiUrl}/${page}`).catch(showError)}
        >
          <AppText variant="caption" color={color} isCentered style={styles.label}>
            {t(`common.legal.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0 },
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
