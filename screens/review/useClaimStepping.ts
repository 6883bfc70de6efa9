import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useScreenSize } from '../../contexts/useScreenSize';
import type { StaffReceipt } from '../../domain/claims/review';
import { useShortcuts } from '../../hooks/device/useShortcuts';

interface SteppingOptions {
  /** In the queue, a decision leads on to the next claim. */
  isQueue: boolean;
  /** The claim that a link opened the desk at. */
  linkedId: string | undefined;
}

/** Which of the listed claims is open, and the ways to another: the keys, going back, and deciding it. */
export function useClaimStepping(listed: StaffReceipt[], { isQueue, linkedId }: SteppingOptions) {
  const { fitsTwoPanes } = useScreenSize();
  const [openId, setOpenId] = useState(linkedId ?? null);
  // These leave the queue at once, without waiting for it to be fetched again.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);

  const claims = isQueue ? listed.filter(({ id }) => !decidedIds.includes(id)) : listed;
  const place = claims.findIndex(({ id }) => id === openId);
  const nextId = [...claims.slice(place + 1), ...claims].find(({ id, isOwn }) => id !== openId && !isOwn)?.id;

  // Once open, a claim stays until the reviewer moves on, however the queue changes meanwhile.
  if (fitsTwoPanes && isQueue && openId === null && nextId) setOpenId(nextId);

  const step = (by: number) => setOpenId(claims[place + by]?.id ?? openId);
  useShortcuts({ j: () => step(1), k: () => step(-1) });
  usePreventRemove(!fitsTwoPanes && openId !== null && openId !== linkedId, () => setOpenId(null));

  function moveOn({ id }: StaffReceipt) {
    setDecidedIds(ids => [...ids, id]);
    if (isQueue) setOpenId(shown => (shown === id ? (nextId ?? null) : shown));
  }

  return { claims, openId, nextId, open: setOpenId, moveOn };
}
