import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { vouchersApi } from '../../domain/api/vouchers';
import type { Counter, Voucher } from '../../domain/vouchers/voucher';
import { staleAfter } from '../../services/cache/changes';
import { createScanGate } from '../../services/vouchers/scanGate';
import { type Outcome, useAction } from '../data/useAction';

interface Scanned {
  code: string;
  /** One for each scan, so that a retry is the same use, and a use after an undo is a new one. */
  occasion: string;
  step: 'check' | 'use';
}

const invalidates = staleAfter('voucherCounts');

export const useUndoUse = () => useAction(vouchersApi.undo, { invalidates });

/** One voucher at a time: it is checked, then used, and nothing more is scanned until its result has been dismissed. */
export function useRedemption(counter: Counter) {
  const actions = { check: useAction(vouchersApi.check), use: useAction(vouchersApi.redeem, { invalidates }) };
  const [result, setResult] = useState<(Outcome<Voucher> & { scanned: Scanned }) | null>(null);
  const [isNewScan] = useState(() => createScanGate());
  const isBusy = useRef(false);

  async function send(scanned: Scanned) {
    const { code, step, occasion } = scanned;
    isBusy.current = true;
    setResult({ ...(await actions[step].run({ body: { code, ...counter } }, { occasion })), scanned });
  }

  const check = (code: string) => send({ code, occasion: randomUUID(), step: 'check' });

  /** Uses a voucher that passed its check, or repeats the step that got no answer. */
  const proceed = () => void (result && send(result.ok ? { ...result.scanned, step: 'use' } : result.scanned));

  function dismiss() {
    isBusy.current = false;
    setResult(null);
  }

  const onScan = (code: string) => void (isNewScan(code, isBusy.current) && check(code));
  return { check, proceed, onScan, result, dismiss, isPending: actions.check.isPending || actions.use.isPending };
}
