import { Icon } from '@ui/shared/components/Icon';
import { ListRow, type ListRowProps } from '@ui/shared/components/ListRow';
import { useShowError } from '@ui/shared/hooks/useShowError';
import type { ReactNode } from 'react';

interface ExternalRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  onOpen: () => Promise<unknown>;
}

/** A row that opens another app. */
export function ExternalRow({ onOpen, ...rowProps }: ExternalRowProps): ReactNode {
  const showError = useShowError();
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-in-new" size="small" color="textSecondary" />}
      onPress={() => onOpen().catch(showError)}
    />
  );
}
