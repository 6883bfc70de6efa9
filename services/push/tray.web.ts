import EventEmitter from 'eventemitter3';
import type { Push, Tray } from './PushGateway';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;
const isSupported = typeof Notification !== 'undefined';
const events = new EventEmitter<{ open: [Push] }>();
const shown = new Set<Notification>();

/** A browser shows notifications while the page is open in a background tab, and cannot schedule any. */
export const tray: Tray = {
  permission: async () => (isSupported ? PERMISSIONS[Notification.permission] : 'denied'),
  ask: async () => void (await Notification.requestPermission()),
  async show(push) {
    const notification = new Notification(push.title, { body: push.body, tag: push.id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      events.emit('open', push);
    };
  },
  schedule: async () => undefined,
  remind: async () => undefined,
  forget: async () => undefined,
  clear: async () => shown.forEach(notification => notification.close()),
  onOpen(handler) {
    events.on('open', handler);
    return () => void events.off('open', handler);
  },
};
