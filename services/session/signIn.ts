import { createStore } from 'zustand/vanilla';
import { authApi } from '../../domain/api/auth';
import { systemApi } from '../../domain/api/system';
import { i18n } from '../../locales/i18n';
import { log } from '../../utils/log';
import { ApiError, asApiError } from '../api/ApiError';
import { callApi } from '../api/callApi';
import { restore } from '../restore';
import { session, startSession } from './session';
import { onReturn, openSignInPage, takeReturnedCode } from './signInPage';
import type { SignInCode } from './signInRequest';

export const signInProgress = createStore<{ isSigningIn: boolean; error: string | null }>(() => ({ isSigningIn: false, error: null }));

/** The page's link can arrive while the attempt that opened it is still under way. */
let attempts = 0;
/** The code that got no answer from the server. Retry sends it again, which spares the member the page. */
let unanswered: SignInCode | null = null;

async function exchange(signInCode: SignInCode): Promise<void> {
  unanswered = null;
  const { token, memberId } = await callApi(authApi.exchangeCode, { body: signInCode }).catch((error: unknown) => {
    if (!asApiError(error).isFinal) unanswered = signInCode;
    throw error;
  });
  await startSession(token, memberId);
}

async function attempt(obtainCode: () => Promise<SignInCode | null>): Promise<void> {
  attempts += 1;
  signInProgress.setState({ isSigningIn: true, error: null });
  try {
    const signInCode = await obtainCode();
    if (signInCode) await exchange(signInCode);
  } catch (error) {
    log.info('Sign-in failed', error);
    signInProgress.setState({ error: error instanceof ApiError && !error.isRefusal ? error.message : i18n.t('account.signIn.failed') });
  } finally {
    attempts -= 1;
    signInProgress.setState({ isSigningIn: attempts > 0 });
  }
}

/** Asks the server first, so that an unreachable one shows our retry message and not the browser's error page. */
async function askForCode(): Promise<SignInCode | null> {
  await callApi(systemApi.programme, {});
  return openSignInPage();
}

export async function signIn(): Promise<void> {
  if (attempts === 0) await attempt(async () => unanswered ?? askForCode());
}

/** Finishes a sign-in whose page has sent the member back to a freshly started app. */
export const resumeSignIn = () => attempt(takeReturnedCode);

/** Finishes one whose page returns later, until the returned function is called. A page left open means nothing to a member who is in. */
export const watchSignIn = () =>
  onReturn(async takeCode => {
    await restore();
    if (!session.getState().memberId) await attempt(takeCode);
  });

export function giveUpSignIn(): void {
  unanswered = null;
  signInProgress.setState({ error: null });
}
