import type { Topic } from '@sidefoot/api-contract';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Receives the resource's events while the component is mounted. */
export function useLiveUpdates(type: Topic['type'], id: string): void {
  const { realtime } = useServices();
  useEffect(() => realtime.subscribeToTopic({ type, id }), [realtime, type, id]);
}
