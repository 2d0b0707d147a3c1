import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

const UPDATE_INTERVAL_MS = 30_000;

/** The current time, updated often enough for labels such as "Today" and "started". */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
