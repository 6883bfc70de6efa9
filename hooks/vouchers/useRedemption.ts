import { useEffect, useRef, useState } from 'react';
import { vouchersApi } from '../../domain/api/vouchers';
import type { Voucher } from '../../domain/vouchers/voucher';
import { staleAfter } from '../../services/cache/changes';
import { createScanGate } from '../../services/vouchers/scanGate';
import { readTillTenant, rememberTillTenant } from '../../services/vouchers/till';
import { type Outcome, useAction } from '../data/useAction';
import { useTenants } from '../directory/useTenants';
import { useStaffMalls } from '../malls/useMall';

/** The tenants at which the staff member may redeem, and the one that this device stands at. */
export function useTill() {
  const malls = useStaffMalls();
  const resource = useTenants();
  const [tenantId, setTenantId] = useState<string | null>(null);
  useEffect(() => void readTillTenant().then(stored => setTenantId(chosen => chosen ?? stored ?? null)), []);
  const tenants = resource.items.filter(tenant => malls.some(mall => mall.id === tenant.mallId));
  function choose(id: string) {
    setTenantId(id);
    void rememberTillTenant(id);
  }
  return { resource, tenants, tenant: tenants.find(({ id }) => id === tenantId), choose };
}

/** One voucher at a time: nothing more is scanned until its result has been dismissed. */
export function useRedemption(tenantId: string) {
  const { run, isPending } = useAction(vouchersApi.redeem, { isIdempotent: true, invalidates: staleAfter('voucherCounts') });
  const [result, setResult] = useState<(Outcome<Voucher> & { code: string }) | null>(null);
  const [admits] = useState(() => createScanGate());
  const isBusy = useRef(false);

  async function redeem(code: string) {
    isBusy.current = true;
    const outcome = await run({ body: { code, tenantId } });
    setResult({ ...outcome, code });
    return outcome;
  }

  function dismiss() {
    isBusy.current = false;
    setResult(null);
  }

  const onScan = (code: string) => void (admits(code, isBusy.current) && redeem(code));
  return { redeem, onScan, result, dismiss, isPending };
}
