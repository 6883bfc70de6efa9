import { createStore } from 'zustand/vanilla';
import { authApi } from '../../domain/api/auth';
import { systemApi } from '../../domain/api/system';
import { i18n } from '../../locales/i18n';
import { log } from '../../utils/log';
import { ApiError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { startSession } from './session';
import { openSignInPage, takeReturnedCode } from './signInPage';
import type { SignInCode } from './signInRequest';

export const signInProgress = createStore<{ isSigningIn: boolean; error: string | null }>(() => ({ isSigningIn: false, error: null }));

async function attempt(obtainCode: () => Promise<SignInCode | null>): Promise<void> {
  if (signInProgress.getState().isSigningIn) return;
  signInProgress.setState({ isSigningIn: true, error: null });
  try {
    const signInCode = await obtainCode();
    if (!signInCode) return;
    const { token, memberId } = await callApi(authApi.exchangeCode, { body: signInCode });
    await startSession(token, memberId);
  } catch (error) {
    log.info('Sign-in failed', error);
    signInProgress.setState({ error: error instanceof ApiError && !error.isRefusal ? error.message : i18n.t('account.signIn.failed') });
  } finally {
    signInProgress.setState({ isSigningIn: false });
  }
}

/** Asks the server first, so that an unreachable one shows our retry message and not the browser's error page. */
export const signIn = () =>
  attempt(async () => {
    await callApi(systemApi.programme, {});
    return openSignInPage();
  });

/** Finishes a sign-in whose page has sent the member back to a freshly started app. */
export const resumeSignIn = () => attempt(takeReturnedCode);
