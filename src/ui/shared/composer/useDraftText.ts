import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

/** Text that is kept for the account when the user leaves the screen or the app. */
export function useDraftText(draftId: string): [string, (text: string) => void] {
  const { errorReporter } = useServices();
  const { storage } = useAccount();
  const [text, setText] = useState('');
  const storageKey = `draft:${draftId}`;
  const hasTypedSinceFocus = useRef(false);

  // Another screen with the same draftId may have changed the text since this one lost the focus.
  useFocusEffect(
    useCallback(() => {
      hasTypedSinceFocus.current = false;
      storage.getItem(storageKey).then(storedText => {
        if (!hasTypedSinceFocus.current) {
          setText(storedText ?? '');
        }
      }, errorReporter.reportError);
    }, [storage, storageKey, errorReporter]),
  );

  function changeText(nextText: string): void {
    hasTypedSinceFocus.current = true;
    setText(nextText);
    const write =
      nextText === '' ? storage.removeItem(storageKey) : storage.setItem(storageKey, nextText);
    write.catch(errorReporter.reportError);
  }

  return [text, changeText];
}
