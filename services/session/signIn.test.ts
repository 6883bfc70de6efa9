import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Linking } from 'react-native';
import { fakeApi } from '../../tests/app/fakeApi';
import { endSession, session } from './session';
import { resumeSignIn, signIn, signInProgress } from './signIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
const openPage = openAuthSessionAsync as jest.Mock;

const server = () =>
  fakeApi(({ url }) => ({
    data: url === '/auth/token' ? { token: 'token', memberId: 'ani' } : { isDemo: false, timeZone: 'Asia/Jakarta' },
  }));
const asked = () => new URL(openPage.mock.lastCall[0]).searchParams;
const returnUrl = (state = asked().get('state')) => `mallloyalty://signed-in?code=granted&state=${state}`;

beforeEach(async () => {
  openPage.mockReset();
  await endSession();
});

test('exchanges the code with the verifier of the challenge that it sent', async () => {
  const requests = server();
  openPage.mockImplementation(async () => ({ type: 'success', url: returnUrl() }));
  await signIn();
  const { code, codeVerifier, redirectUri } = JSON.parse(requests[1]!.data);
  expect([code, redirectUri]).toEqual(['granted', asked().get('redirect_uri')]);
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(asked().get('code_challenge'));
  expect(session.getState().memberId).toBe('ani');
});

test("refuses another sign-in's answer", async () => {
  server();
  openPage.mockResolvedValue({ type: 'success', url: returnUrl('other') });
  await signIn();
  expect(session.getState().memberId).toBeNull();
  expect(signInProgress.getState().error).toMatch(/try again/);
});

test('finishes when the link starts an app that was ended meanwhile', async () => {
  server();
  openPage.mockResolvedValue({ type: 'dismiss' });
  await signIn();
  expect(signInProgress.getState()).toEqual({ isSigningIn: false, error: null });

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(returnUrl());
  await resumeSignIn();
  expect(session.getState().memberId).toBe('ani');
});
