import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';

interface DiscardText {
  title: string;
  message: string;
}

/** Closes screens without confirmation, for when their input can no longer be used. */
export function createForcedPopAction(screenCount: number): NavigationAction & { isForced: true } {
  return { ...StackActions.pop(screenCount), isForced: true };
}

/** Asks before the user leaves a screen with unsaved input. After a save, navigate through the returned function. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  text?: DiscardText,
): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current || 'isForced' in data.action) {
      leaveScreen();
      return;
    }
    askConfirmation({
      title: text?.title ?? t('common.discard.title'),
      message: text?.message ?? t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return navigate => {
    isLeavingAllowed.current = true;
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigate();
    }
  };
}
