import { REMINDER_LEAD_MS, type Voucher } from '../../domain/vouchers/voucher';
import { i18n } from '../../locales/i18n';
import { tray } from './tray';

/** iOS keeps 64 scheduled notifications. */
const MAX_REMINDERS = 50;

/** Schedules the soonest reminders on the phone, so that they come on time with the app closed or offline. */
export function scheduleVoucherReminders(vouchers: Voucher[], now = Date.now()): Promise<void> {
  const reminders = vouchers
    .filter(voucher => voucher.status === 'active')
    .map(({ id, title, validUntil }) => ({
      at: new Date(Date.parse(validUntil) - REMINDER_LEAD_MS),
      push: { id, title: i18n.t('notifications.voucherExpiring'), body: title, targetType: 'voucher' as const, targetId: id },
    }))
    .filter(({ at }) => at.getTime() > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime());
  return tray.schedule(reminders.slice(0, MAX_REMINDERS));
}
