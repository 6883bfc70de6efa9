import EventEmitter from 'eventemitter3';
import { randomUUID } from 'expo-crypto';
import { jsonStorage } from '../../repositories/jsonStorage';
import type { Push, PushGateway } from './PushGateway';
import { tray } from './tray';

const TOKEN_KEY = 'push-token';
const events = new EventEmitter<{ push: [Push] }>();

/** With no push vendor, pushes are raised on the phone itself, from what the inbox has gained. */
export const localGateway: PushGateway & { raise(push: Push): void } = {
  async register() {
    if ((await tray.permission()) !== 'granted') return null;
    const token = (await jsonStorage.read<string>(TOKEN_KEY)) ?? `local:${randomUUID()}`;
    await jsonStorage.write(TOKEN_KEY, token);
    return token;
  },
  onReceive(handler) {
    events.on('push', handler);
    return () => void events.off('push', handler);
  },
  raise: push => void events.emit('push', push),
};
