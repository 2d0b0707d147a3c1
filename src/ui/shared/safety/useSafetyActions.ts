import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../components/ActionSheet';
import { useAccount } from '../context/AccountContext';
import { createForcedPopAction } from '../forms/useDiscardGuard';
import { useIsOnline } from '../hooks/useIsOnline';
import type { SafetySubject } from '../navigation/routes';
import { useBlockActions } from './useBlockActions';

/** Returns a function that lists Report and Block. It lists nothing for the user's own content. */
export function useSafetyActions(): (subject: SafetySubject) => SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const { confirmBlockChange } = useBlockActions();

  function closeScreen(): void {
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.dispatch(createForcedPopAction(1));
    }
  }

  return subject => {
    const { target, author, closesScreenOnBlock } = subject;
    if (author?.userId === userId) {
      return [];
    }
    const actions: SheetAction[] = [
      {
        icon: 'flag-outline',
        title: t(`safety.reportActions.${target.targetType}`),
        isDisabled: !isOnline,
        onPress: () => navigation.navigate('Report', subject),
      },
    ];
    if (author) {
      actions.push({
        icon: 'cancel',
        title: t('safety.block.action', { name: author.displayName }),
        isDestructive: true,
        isDisabled: !isOnline,
        onPress: () =>
          confirmBlockChange({
            action: 'block',
            player: author,
            onDone: closesScreenOnBlock ? closeScreen : undefined,
          }),
      });
    }
    return actions;
  };
}
