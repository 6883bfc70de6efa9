import { randomUUID } from 'expo-crypto';
import { jsonStorage } from '../../repositories/jsonStorage';
import { log } from '../../utils/log';

const KEY = 'device-id';

/** A random name for this installation. It says nothing of the phone, and outlives signing out. */
export async function deviceId(): Promise<string> {
  const stored = await jsonStorage.read<string>(KEY);
  if (stored) return stored;
  const id = randomUUID();
  await jsonStorage.write(KEY, id).catch(error => log.warn('The device id could not be stored', error));
  return id;
}
