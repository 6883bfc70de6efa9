import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import type { NotificationTarget } from '../../domain/notifications/notification';
import { type Change, renewAfter } from '../../services/cache/changes';
import { invalidateWatched } from '../../services/cache/resources';
import { isInForeground } from '../../services/device/connectivity';
import { keepCheckingInBackground, RUNS_WHILE_HIDDEN } from '../../services/push/backgroundCheck';
import { followInbox, registerDevice, showInTray } from '../../services/push/feed';
import { localGateway } from '../../services/push/localGateway';
import type { Push } from '../../services/push/PushGateway';
import { tray } from '../../services/push/tray';
import { scheduleVoucherReminders } from '../../services/push/voucherReminders';
import { log } from '../../utils/log';
import { useSession } from '../account/useSession';
import { useVouchers } from '../vouchers/useVouchers';
import { useOpenNotification } from './useInbox';
import { useNotificationPermission } from './useNotificationPermission';

/** These reach thousands of apps at once, so each fetches only what they are about. Any other may have changed anything. */
const CHANGES_OF: Partial<Record<NotificationTarget, Change[]>> = {
  promo: ['promos'],
  event: ['events'],
  news: ['confirmations', 'memberLedgers'],
};

const warn = (error: unknown) => log.warn('Notifications could not be set up', error);

function useVoucherReminders(isAllowed: boolean): void {
  const isWanted = useSession().member?.notifPrefs.voucherExpiry;
  const { items, data } = useVouchers();
  // iOS drops what is scheduled without the permission, so its arrival schedules them.
  const isKnown = isAllowed && isWanted !== undefined && data !== undefined;
  useEffect(() => {
    if (isKnown) scheduleVoucherReminders(isWanted ? items : []).catch(warn);
  }, [isKnown, isWanted, items]);
}

/** Keeps the push gateway fed while the app runs, and shows what it raises: a toast in front, the tray behind. */
export function usePushes(): void {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const toast = useToast();
  const open = useEffectEvent(useOpenNotification());
  const show = useEffectEvent((push: Push) => {
    if (!isInForeground()) return void showInTray(push);
    const changes = CHANGES_OF[push.targetType];
    void (changes ? renewAfter(...changes) : invalidateWatched());
    // The claim screens tell of a receipt's decision themselves.
    if (push.targetType !== 'receipt')
      toast({ message: push.title, action: { label: t('notifications.open'), onPress: () => open(push) } });
  });
  const isAllowed = useNotificationPermission().permission === 'granted';
  useVoucherReminders(isAllowed);
  // A guest can have an event's reminder.
  useEffect(() => tray.onOpen(push => open(push)), []);
  useEffect(() => localGateway.onReceive(push => show(push)), []);

  useEffect(() => {
    if (memberId && isAllowed) registerDevice().catch(warn);
  }, [memberId, isAllowed]);

  useEffect(() => {
    if (memberId) keepCheckingInBackground().catch(warn);
  }, [memberId]);

  useEffect(() => (memberId ? followInbox({ isKeptHidden: RUNS_WHILE_HIDDEN && isAllowed }) : undefined), [memberId, isAllowed]);
}
