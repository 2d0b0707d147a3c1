import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createRequiredContext } from '../context/createRequiredContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const [ConfirmContext, useConfirm] =
  createRequiredContext<(confirmation: Confirmation) => void>('ConfirmContext');

export { useConfirm };

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const isConfirmed = useRef(false);

  function confirmOnce(): void {
    // The button stays tappable while the sheet slides away.
    if (!isConfirmed.current) {
      isConfirmed.current = true;
      setIsOpen(false);
      onConfirm();
    }
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
      <AppText color="textSecondary">{message}</AppText>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={confirmOnce}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => setIsOpen(false)}
        />
      </Column>
    </Sheet>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<{ id: number; confirmation: Confirmation }>();
  const askConfirmation = useCallback(
    (confirmation: Confirmation) =>
      setRequest(previous => ({ id: (previous?.id ?? 0) + 1, confirmation })),
    [],
  );
  return (
    <ConfirmContext value={askConfirmation}>
      {children}
      {request && <ConfirmSheet key={request.id} {...request.confirmation} />}
    </ConfirmContext>
  );
}
