import { useEffect, useState } from 'react';

import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

/** Text that is kept for the account when the user leaves the screen or the app. */
export function useDraftText(draftId: string): [string, (text: string) => void] {
  const { errorReporter } = useServices();
  const { storage } = useAccount();
  const [text, setText] = useState('');
  const storageKey = `draft:${draftId}`;

  useEffect(() => {
    storage
      .getItem(storageKey)
      .then(
        storedText => setText(typedText => typedText || (storedText ?? '')),
        errorReporter.reportError,
      );
  }, [storage, storageKey, errorReporter]);

  function changeText(nextText: string): void {
    setText(nextText);
    const write =
      nextText === '' ? storage.removeItem(storageKey) : storage.setItem(storageKey, nextText);
    write.catch(errorReporter.reportError);
  }

  return [text, changeText];
}
