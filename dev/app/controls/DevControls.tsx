import { Column } from '@ui/shared/components/Stack';
import type { ReactNode } from 'react';

import type { DevApp } from '../DevApp';
import { PushControls } from './PushControls';
import { SignInControls } from './SignInControls';
import { StoreControls } from './StoreControls';

/** The controls that debug builds and the browser preview share. */
export function DevControls({ devApp }: { devApp: DevApp }): ReactNode {
  return (
    <Column gap="md">
      <SignInControls services={devApp.services} />
      <StoreControls devApp={devApp} />
      <PushControls push={devApp.push} />
    </Column>
  );
}
