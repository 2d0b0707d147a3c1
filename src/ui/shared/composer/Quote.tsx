import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { createThemedStyles, radii, spacing } from '../theme';

export interface QuoteProps {
  title?: string;
  text: string;
}

export function Quote({ title, text }: QuoteProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color="primary" numberOfLines={1}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color="primary" numberOfLines={2}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  content: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.primary },
}));
