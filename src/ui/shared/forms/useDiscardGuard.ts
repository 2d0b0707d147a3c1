import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';

/** Asks before the user leaves a screen with unsaved input. After a save, navigate through the returned function. */
export function useDiscardGuard(hasUnsavedInput: boolean): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) {
      leaveScreen();
      return;
    }
    askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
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
