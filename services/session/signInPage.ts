import { addEventListener, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { SIGNED_IN_PATH } from '../../domain/api/webApp';
import { BRAND } from '../../domain/brand/brand';
import { secretStorage } from '../../repositories/secretStorage';
import { makeSignInRequest, resumingUrl, type SignInCode, signInCodeFrom, type SignInRequest, stateOf } from './signInRequest';

const REDIRECT_URI = `${BRAND.linkScheme}://${SIGNED_IN_PATH}`;
const KEY = 'sign-in-request';

/** One link can come twice at once: as the browser's result, and as an event. */
const answeredStates = new Set<string | null>();

async function storedRequest(): Promise<SignInRequest | null> {
  const stored = await secretStorage.read(KEY);
  return stored ? (JSON.parse(stored) as SignInRequest) : null;
}

/** Uses up the stored request, unless the link is another request's. */
async function takeCodeFrom(returnUrl: string): Promise<SignInCode | null> {
  const request = await storedRequest();
  const state = stateOf(returnUrl);
  if (answeredStates.has(state)) return null;
  const code = signInCodeFrom(returnUrl, request);
  if (state === request?.state) {
    answeredStates.add(state);
    await secretStorage.remove(KEY);
  }
  return code;
}

/**
 * Null when the page gave no code, which on Android includes a return by the app's icon with the page still open. So the request stays
 * stored until it is answered, and a second opening continues it.
 */
export async function openSignInPage(): Promise<SignInCode | null> {
  const earlier = await storedRequest();
  const request = earlier ?? (await makeSignInRequest(REDIRECT_URI));
  await secretStorage.write(KEY, JSON.stringify(request));
  // The page keeps no cookie, and for a session that shares none iOS asks no consent.
  const result = await openAuthSessionAsync(earlier ? resumingUrl(earlier) : request.url, REDIRECT_URI, { preferEphemeralSession: true });
  return result.type === 'success' ? takeCodeFrom(result.url) : null;
}

/** From the link that started the app. React Native's `getInitialURL` misses one that revives an app which Android had ended. */
export async function takeReturnedCode(): Promise<SignInCode | null> {
  const url = getLinkingURL();
  // Android also hands an activity's first link over again whenever it recreates it.
  const isAwaited = url?.startsWith(REDIRECT_URI) && stateOf(url) === (await storedRequest())?.state;
  return url && isAwaited ? takeCodeFrom(url) : null;
}

/** Calls back when the page returns to the running app, whether or not `openSignInPage` is still waiting. */
export function onReturn(listener: (takeCode: () => Promise<SignInCode | null>) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    if (url.startsWith(REDIRECT_URI)) listener(() => takeCodeFrom(url));
  });
  return () => subscription.remove();
}
