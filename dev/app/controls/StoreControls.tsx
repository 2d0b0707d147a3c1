import type { ReactNode } from 'react';

import { STORE_EVENTS } from '../../storeEvents';
import type { DevApp } from '../DevApp';
import { simulateStoreEvent } from '../devEndpoints';
import { PURCHASE_OUTCOMES } from '../fakes/FakeBilling';
import { ActionGroup, OptionGroup } from './ControlGroup';

export function StoreControls({ devApp: { billing, services } }: { devApp: DevApp }): ReactNode {
  const eventActions = Object.fromEntries(
    STORE_EVENTS.map(event => [
      event,
      async () => billing.emitEntitlementChange(await simulateStoreEvent(services, event)),
    ]),
  );
  return (
    <>
      <OptionGroup
        title="Store"
        options={['App Store', 'none (Android)']}
        initialOption={billing.isAvailable ? 'App Store' : 'none (Android)'}
        onChange={store => billing.setBehavior({ isAvailable: store === 'App Store' })}
      />
      <OptionGroup
        title="Result of a purchase"
        options={PURCHASE_OUTCOMES}
        initialOption={billing.purchaseOutcome}
        onChange={purchaseOutcome => billing.setBehavior({ purchaseOutcome })}
      />
      <ActionGroup
        title="Apple Account"
        actions={{ 'switch to a new one': () => billing.resetStoreAccount() }}
      />
      <ActionGroup
        title="Subscription events"
        actions={{ approval: () => billing.approvePendingPurchase(), ...eventActions }}
      />
    </>
  );
}
