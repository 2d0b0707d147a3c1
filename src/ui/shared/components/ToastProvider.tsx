import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../context/createRequiredContext';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4500;

const [ToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ToastContext');

export { useShowToast };

/** Shows a toast below the header, where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that the same message restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + sizes.listRow }]}>
          <AppText role="alert" variant="label" color="background">
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
