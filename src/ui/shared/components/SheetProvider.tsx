import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { createRequiredContext } from '../context/createRequiredContext';
import { Column } from './Stack';

type OpenSheetsState = [sheetIds: string[], setSheetIds: Dispatch<SetStateAction<string[]>>];

const [OpenSheetsContext, useOpenSheets] =
  createRequiredContext<OpenSheetsState>('OpenSheetsContext');

/**
 * Hosts the sheets, and hides the screens behind an open one from screen readers. aria-modal does
 * not: Android ignores it, and iOS applies it to sibling views only.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const state = useState<string[]>([]);
  const [sheetIds] = state;
  return (
    <OpenSheetsContext value={state}>
      <BottomSheetModalProvider>
        {/* If the view could be flattened, a change of aria-hidden would reparent the navigator. */}
        <Column isFlexible collapsable={false} aria-hidden={sheetIds.length > 0}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetsContext>
  );
}

/** Registers a sheet while `isOpen` is true. isCovered is true while another is open above it. */
export function useSheetRegistration(isOpen: boolean): { isCovered: boolean } {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useOpenSheets();

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [isOpen, setSheetIds, sheetId]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
