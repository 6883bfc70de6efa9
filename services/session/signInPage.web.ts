import { SIGNED_IN_PATH } from '../../domain/api/webApp';
import { jsonStorage } from '../../repositories/jsonStorage';
import { makeSignInRequest, type SignInCode, signInCodeFrom, type SignInRequest } from './signInRequest';

const KEY = 'sign-in-request';

/** Leaves the app for the sign-in page: a cross-origin isolated page can't hear back from a pop-up. */
export async function openSignInPage(): Promise<SignInCode | null> {
  const request = await makeSignInRequest(`${location.origin}/${SIGNED_IN_PATH}`);
  await jsonStorage.write(KEY, { ...request, returnTo: location.href });
  location.assign(request.url);
  return null;
}

/** Also puts back the address of the screen that the member left, before navigation reads it. */
export async function takeReturnedCode(): Promise<SignInCode | null> {
  if (location.pathname !== `/${SIGNED_IN_PATH}`) return null;
  const returnUrl = location.href;
  const request = await jsonStorage.read<SignInRequest & { returnTo: string }>(KEY);
  await jsonStorage.remove(KEY);
  history.replaceState(null, '', request?.returnTo ?? '/');
  return signInCodeFrom(returnUrl, request);
}

/** The page's return always starts the app afresh. */
export const onReturn = () => () => undefined;
