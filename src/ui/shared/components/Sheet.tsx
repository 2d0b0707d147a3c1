import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { useSheetRegistration } from './SheetProvider';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Set it to false when the content handles drags itself. */
  isContentDraggable?: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  /** Mounted while the sheet is visible, in a portal outside the screen's route context. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

export function Sheet({
  isOpen,
  title,
  isContentDraggable = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  const { isCovered } = useSheetRegistration(isOpen);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresented.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss();
      return true;
    });
    return () => {
      backSubscription.remove();
      // Dismissing a modal that is already dismissed would prevent its next presentation.
      if (isPresented.current) {
        isPresented.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  function handleDismiss(): void {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      topInset={insets.top + spacing.lg}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          testID="sheet"
          role="dialog"
          aria-modal
          aria-hidden={isCovered}
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          onAccessibilityEscape={onClose}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { backgroundColor: colors.inactive },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
}));
