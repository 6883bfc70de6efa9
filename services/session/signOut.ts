import { authApi } from '../../domain/api/auth';
import { log } from '../../utils/log';
import { callApi } from '../api/callApi';
import { endSession, session } from './session';

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const { token } = session.getState();
  await endSession();
  if (token) callApi(authApi.signOut, {}, { token }).catch(() => log.info('The token was not revoked'));
}
