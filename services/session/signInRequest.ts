import { AuthRequest } from 'expo-auth-session';
import { AUTHORIZE_PATH } from '../../domain/api/auth';
import { BRAND } from '../../domain/brand/brand';
import { currentLanguage } from '../../locales/i18n';
import { baseUrl } from '../api/baseUrl';

/** The code that the sign-in page returns, with what proves that this app asked for it. */
export interface SignInCode {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** What must outlive the visit to the sign-in page. */
export interface SignInRequest extends Omit<SignInCode, 'code'> {
  url: string;
  state: string;
}

export async function makeSignInRequest(redirectUri: string): Promise<SignInRequest> {
  const request = new AuthRequest({
    clientId: BRAND.linkScheme,
    redirectUri,
    usePKCE: true,
    extraParams: { ui_locales: currentLanguage() },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: baseUrl() + AUTHORIZE_PATH });
  return { url, redirectUri, state: request.state, codeVerifier: request.codeVerifier ?? '' };
}

/** The page of a request that was opened before, which continues at the code if one was sent. */
export function resumingUrl({ url }: SignInRequest): string {
  const query = new URL(url).searchParams;
  query.set('ui_locales', currentLanguage());
  query.set('resume', '1');
  return `${baseUrl()}${AUTHORIZE_PATH}?${query}`;
}

export const stateOf = (returnUrl: string) => new URL(returnUrl).searchParams.get('state');

/** Null when the member chose to go back to the app. */
export function signInCodeFrom(returnUrl: string, request: SignInRequest | null): SignInCode | null {
  const code = new URL(returnUrl).searchParams.get('code');
  if (!code) return null;
  if (stateOf(returnUrl) !== request?.state) throw new Error('The answer does not belong to this sign-in');
  return { code, codeVerifier: request.codeVerifier, redirectUri: request.redirectUri };
}
