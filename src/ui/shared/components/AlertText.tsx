import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

type AlertTextProps = ComponentProps<typeof AppText> & { children: string };

/** Text that screen readers announce when it appears. On a phone, the alert role alone is silent. */
export function AlertText({ children, ...textProps }: AlertTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <AppText {...textProps} role="alert">
      {children}
    </AppText>
  );
}
