import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { LINK_SCHEME, SIGNED_IN_PATH } from '../../domain/api/auth';
import { secretStorage } from '../../repositories/secretStorage';
import { makeSignInRequest, type SignInCode, signInCodeFrom, type SignInRequest } from './signInRequest';

const REDIRECT_URI = `${LINK_SCHEME}://${SIGNED_IN_PATH}`;
const KEY = 'sign-in-request';

/** Null when the member closes the page. The request is stored, since Android may end the app while they fetch the code. */
export async function openSignInPage(): Promise<SignInCode | null> {
  const request = await makeSignInRequest(REDIRECT_URI);
  await secretStorage.write(KEY, JSON.stringify(request));
  const result = await openAuthSessionAsync(request.url, REDIRECT_URI);
  if (result.type !== 'success') return null;
  await secretStorage.remove(KEY);
  return signInCodeFrom(result.url, request);
}

export async function takeReturnedCode(): Promise<SignInCode | null> {
  const url = await Linking.getInitialURL();
  if (!url?.startsWith(REDIRECT_URI)) return null;
  const stored = await secretStorage.read(KEY);
  await secretStorage.remove(KEY);
  return stored ? signInCodeFrom(url, JSON.parse(stored) as SignInRequest) : null;
}
