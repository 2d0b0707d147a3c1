import type { AppServices } from '@data/appServices';
import { useState, type ReactNode } from 'react';

import { TEST_LOGINS } from '../../testLogins';
import { fetchLatestSignInCode, signInTestLogin } from '../devEndpoints';
import { ActionGroup } from './ControlGroup';

export function SignInControls({ services }: { services: AppServices }): ReactNode {
  const [code, setCode] = useState<string>();
  const loginActions = Object.fromEntries(
    Object.values(TEST_LOGINS).map(login => [
      login.description,
      () => signInTestLogin(services, login.email),
    ]),
  );

  async function showLatestCode(): Promise<void> {
    setCode((await fetchLatestSignInCode(services)) ?? 'None sent yet');
  }

  return (
    <>
      <ActionGroup title="Test logins" actions={loginActions} />
      <ActionGroup
        title="Sign-in code"
        note={code}
        actions={{ 'Show the last code': showLatestCode }}
      />
    </>
  );
}
