// Import this first: it puts the frozen phone's storage under the app's repositories.
import '../api/queue/appInNode';
import { frozenPhone } from './frozen';

const DOCUMENTS = 'file:///documents';

export const files = new Map(Object.entries(frozenPhone.documents).map(([path, base64]) => [`${DOCUMENTS}/${path}`, base64]));
const secrets = new Map(Object.entries(frozenPhone.secureStore));

class Entry {
  readonly uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists(): boolean {
    return files.has(this.uri) || this.list().length > 0;
  }

  list(): { name: string }[] {
    return [...files.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => ({ name: uri.slice(this.uri.length + 1) }));
  }

  delete(): void {
    files.delete(this.uri);
  }
}

jest.mock('expo-file-system', () => ({ File: Entry, Directory: Entry, Paths: { document: { uri: DOCUMENTS } } }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => secrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void secrets.set(key, value),
  deleteItemAsync: async (key: string) => void secrets.delete(key),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID }: typeof import('node:crypto') = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) => createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-linking', () => ({ getLinkingURL: () => frozenPhone.signInReturnUrl }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  getPermissionsAsync: async () => ({ granted: true }),
  cancelAllScheduledNotificationsAsync: async () => undefined,
  dismissAllNotificationsAsync: async () => undefined,
}));
for (const unused of ['expo-auth-session', 'expo-image-manipulator', 'expo-web-browser']) jest.mock(unused, () => ({}));

/** React Native's FormData sends the file that an object with a `uri` names. */
globalThis.FormData = class extends FormData {
  override append(name: string, value: string | Blob | { uri: string }): void {
    const isFile = typeof value === 'object' && 'uri' in value;
    super.append(name, isFile ? new Blob([Buffer.from(files.get(value.uri)!, 'base64')], { type: 'image/jpeg' }) : value);
  }
};
