import type { Author } from '@sidefoot/api-contract';
import { useConfirm } from '@ui/shared/components/ConfirmProvider';
import { useTranslation } from 'react-i18next';

import type { Decision } from '../decisions';

export function useConfirmDecision(): (
  decision: Decision,
  player: Author,
  onConfirm: () => void,
) => void {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  return (decision, player, onConfirm) =>
    askConfirmation({
      title: t(`reports.decisions.${decision}.title`, { name: player.displayName }),
      message: t(`reports.decisions.${decision}.message`),
      confirmLabel: t(`reports.decisions.${decision}.label`),
      isDestructive: decision === 'suspend',
      onConfirm,
    });
}
