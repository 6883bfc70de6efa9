import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../contexts/ToastContext';
import { useFormat } from '../../contexts/useFormat';
import { profileApi } from '../../domain/api/profile';
import { promosApi } from '../../domain/api/promos';
import { rewardsApi } from '../../domain/api/rewards';
import { supportApi } from '../../domain/api/support';
import type { Fate } from '../../domain/api/system';
import { onLateAnswer, type OpenWrite, openWrites, settleWrites } from '../../services/api/openWrites';
import { invalidateWatched } from '../../services/cache/resources';
import { isInForeground, onForeground, onReconnect } from '../../services/device/connectivity';
import { session } from '../../services/session/session';
import { forgetAccount } from '../account/useProfile';
import { useMall } from '../malls/useMall';

const ASK_EVERY_MS = 5_000;

const NAMES: Record<string, 'redemption' | 'collection' | 'message'> = {
  [rewardsApi.redeem.path]: 'redemption',
  [promosApi.collect.path]: 'collection',
  [supportApi.create.path]: 'message',
  [supportApi.reply.path]: 'message',
  [supportApi.answer.path]: 'message',
};

/** Keeps asking about writes whose outcome is unknown, those from before the app was closed too, and says what became of them. */
export function useLateAnswers(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const format = useFormat();
  const { timeZone } = useMall().mall;
  const memberId = useStore(session, state => state.memberId);
  const isAnyOpen = useStore(openWrites, ({ writes }) => writes.some(write => write.memberId === memberId));

  const tell = useEffectEvent((write: OpenWrite, { outcome, reason }: Fate) => {
    if (outcome === 'done' && write.route === profileApi.requestDeletion.path) {
      forgetAccount(write.memberId);
      return toast({ message: t('profile.deletion.done') });
    }
    const what = t(`common.late.what.${NAMES[write.route] ?? 'change'}`);
    const time = write.route ? format.dateTime(new Date(write.sentAt), timeZone) : t('common.late.beforeUpdate');
    const message = t(`common.late.${outcome}`, { what, time, reason });
    toast({ message, tone: outcome === 'done' ? 'success' : 'error', mustBeRead: true });
    void invalidateWatched();
  });
  useEffect(() => onLateAnswer((write, fate) => tell(write, fate)), []);

  useEffect(() => {
    if (!isAnyOpen) return;
    const ask = () => void (isInForeground() && settleWrites(true).catch(() => undefined));
    const timer = setInterval(ask, ASK_EVERY_MS);
    const stops = [onReconnect(ask), onForeground(ask), () => clearInterval(timer)];
    ask();
    return () => stops.forEach(stop => stop());
  }, [isAnyOpen]);
}
