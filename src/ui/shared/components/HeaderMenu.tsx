import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

interface HeaderMenuProps {
  /** The button's name for screen readers. */
  label: string;
  title: string;
  actions: SheetAction[];
}

/** Adds a button to the stack header that opens a sheet of actions. */
export function HeaderMenu({ label, title, actions }: HeaderMenuProps): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton icon="dots-horizontal" label={label} onPress={() => setIsOpen(true)} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, label]);

  return (
    <ActionSheet isOpen={isOpen} title={title} actions={actions} onClose={() => setIsOpen(false)} />
  );
}
