import { useRef, useState } from 'react';
import { vouchersApi } from '../../domain/api/vouchers';
import type { Voucher } from '../../domain/vouchers/voucher';
import { staleAfter } from '../../services/cache/changes';
import { createScanGate } from '../../services/vouchers/scanGate';
import { type Outcome, useAction } from '../data/useAction';

/** One voucher at a time: nothing more is scanned until its result has been dismissed. */
export function useRedemption(tenantId: string) {
  const { run, isPending } = useAction(vouchersApi.redeem, { isIdempotent: true, invalidates: staleAfter('voucherCounts') });
  const [result, setResult] = useState<(Outcome<Voucher> & { code: string }) | null>(null);
  const [isNewScan] = useState(() => createScanGate());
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

  const onScan = (code: string) => void (isNewScan(code, isBusy.current) && redeem(code));
  return { redeem, onScan, result, dismiss, isPending };
}
