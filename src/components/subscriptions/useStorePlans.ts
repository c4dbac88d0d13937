import { useCallback, useEffect, useState } from 'react';
import type { Billing, StorePlan } from '../../services/billing';

interface StorePlansQuery {
  /** null while loading and after a failure. */
  storePlans: StorePlan[] | null;
  hasFailed: boolean;
  loadPlans(): void;
}

export function useStorePlans(billing: Billing): StorePlansQuery {
  const [storePlans, setStorePlans] = useState<StorePlan[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadPlans = useCallback(() => {
    setHasFailed(false);
    billing.getPlans().then(setStorePlans, () => setHasFailed(true));
  }, [billing]);
  useEffect(loadPlans, [loadPlans]);

  return { storePlans, hasFailed, loadPlans };
}
