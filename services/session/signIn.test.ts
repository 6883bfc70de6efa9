import { BRAND } from '../../domain/brand/brand';
import { setAppState } from '../../tests/app/appState';
import type AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createHash } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { expoLinking, openLink, startByLink } from '../../tests/app/androidLinks';
import { fakeApi, type Reply } from '../../tests/app/fakeApi';
import { restore } from '../restore';
import { endSession, session } from './session';
import { giveUpSignIn, resumeSignIn, signIn, signInProgress, watchSignIn } from './signIn';

// Only the native half is replaced, so Android's waiting is expo-web-browser's own.
const mockBrowser = { openBrowserAsync: jest.fn(), openAuthSessionAsync: jest.fn() };
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  __esModule: true,
  get default() {
    return mockBrowser;
  },
}));
jest.mock('expo-linking', () => require('../../tests/app/androidLinks').expoLinking);
jest.mock('../../utils/log');

const SIGNED_IN = { data: { token: 'token', memberId: 'ani' } };
const AT_REST = { isSigningIn: false, error: null };
let tokenReply: Reply;
let exchanges: Record<string, string>[];
let stopWatching: () => void;

const asked = () => new URL(mockBrowser.openBrowserAsync.mock.lastCall[0]).searchParams;
const returnUrl = (state = asked().get('state')) => `${BRAND.linkScheme}://signed-in?code=granted&state=${state}`;
const settled = () => waitFor(() => expect(signInProgress.getState().isSigningIn).toBe(false), { interval: 1 });

const tapIcon = () => undefined;

/** Taps Sign in, and comes back from the page in this way. */
async function onThePage(comeBack: () => void) {
  mockBrowser.openBrowserAsync.mockImplementation(async () => {
    setAppState('background');
    setImmediate(() => {
      comeBack();
      setAppState('active');
    });
    return { type: 'opened' };
  });
  await signIn();
  await settled();
}

async function deliver(url: string) {
  openLink(url);
  await new Promise(setImmediate);
  await settled();
}

beforeAll(restore);
beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Linking.addEventListener).mockImplementation(expoLinking.addEventListener);
  mockBrowser.openBrowserAsync.mockClear();
  [tokenReply, exchanges] = [SIGNED_IN, []];
  fakeApi(({ url, data }) => {
    if (url !== '/auth/token') return { data: { isDemo: false, timeZone: 'Asia/Jakarta' } };
    exchanges.push(JSON.parse(data));
    return tokenReply;
  });
  giveUpSignIn();
  await Promise.all([endSession(), SecureStore.deleteItemAsync('sign-in-request')]);
  stopWatching = watchSignIn();
});
afterEach(() => stopWatching());

test('exchanges the code once, with the verifier of the challenge that it sent, though the link comes by two ways', async () => {
  await onThePage(() => openLink(returnUrl()));
  expect(exchanges).toEqual([{ code: 'granted', redirectUri: asked().get('redirect_uri'), codeVerifier: expect.any(String) }]);
  expect(createHash('sha256').update(exchanges[0]!.codeVerifier!).digest('base64url')).toBe(asked().get('code_challenge'));
  expect([session.getState().memberId, signInProgress.getState()]).toEqual(['ani', AT_REST]);
});

test("finishes when the member came back by the app's icon, and only then entered the code", async () => {
  await onThePage(tapIcon);
  expect([session.getState().memberId, signInProgress.getState()]).toEqual([null, AT_REST]);
  await deliver(returnUrl());
  await deliver(returnUrl());
  expect([session.getState().memberId, exchanges.length, signInProgress.getState()]).toEqual(['ani', 1, AT_REST]);
});

test('a second tap continues the same request, so either page finishes it, and the next sign-in is a new one', async () => {
  await onThePage(tapIcon);
  const first = asked();
  await onThePage(tapIcon);
  expect(Object.fromEntries(asked())).toEqual({ ...Object.fromEntries(first), resume: '1' });
  await deliver(returnUrl(first.get('state')));
  expect(session.getState().memberId).toBe('ani');

  await endSession();
  await onThePage(tapIcon);
  expect(asked().get('code_challenge')).not.toBe(first.get('code_challenge'));
});

test('finishes when the link revives an app that was ended meanwhile, and not again when Android repeats it', async () => {
  await onThePage(tapIcon);
  startByLink(returnUrl());
  await resumeSignIn();
  expect(session.getState().memberId).toBe('ani');

  await endSession();
  await onThePage(tapIcon);
  await resumeSignIn();
  expect([session.getState().memberId, exchanges.length, signInProgress.getState()]).toEqual([null, 1, AT_REST]);
});

test("refuses another sign-in's answer, and still takes its own", async () => {
  await onThePage(() => openLink(returnUrl('other')));
  expect([exchanges, signInProgress.getState().error]).toEqual([[], expect.stringMatching(/try again/)]);
  await deliver(returnUrl());
  expect([session.getState().memberId, signInProgress.getState()]).toEqual(['ani', AT_REST]);
});

test('"Back to the app" is no failure, and the next sign-in starts afresh', async () => {
  await onThePage(() => openLink(`${BRAND.linkScheme}://signed-in?error=access_denied&state=${asked().get('state')}`));
  expect([exchanges, signInProgress.getState()]).toEqual([[], AT_REST]);
  await onThePage(tapIcon);
  expect(asked().has('resume')).toBe(false);
});

test('Retry sends a code that got no answer again, without the page', async () => {
  tokenReply = 'offline';
  await onThePage(() => openLink(returnUrl()));
  expect(signInProgress.getState().error).toMatch(/connection/);
  tokenReply = SIGNED_IN;
  await signIn();
  expect([session.getState().memberId, exchanges[1]]).toEqual(['ani', exchanges[0]]);
  expect(mockBrowser.openBrowserAsync).toHaveBeenCalledTimes(1);
});

test('iOS opens a private session, for which it asks no consent', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockBrowser.openAuthSessionAsync.mockImplementation(async (url, _redirect, { preferEphemeralSession }) =>
    preferEphemeralSession ? { type: 'success', url: returnUrl(new URL(url).searchParams.get('state')) } : { type: 'cancel' }
  );
  await signIn();
  expect(session.getState().memberId).toBe('ani');
});

test.each([
  ['a reinstall forgets', {}, null],
  ['a restart keeps', { preferences: '{"mallId":"west"}' }, 'ani'],
])('%s the sign-in that the keychain holds', async (_name, rows, memberId) => {
  await jest.isolateModulesAsync(async () => {
    const keychain: typeof SecureStore = require('expo-secure-store');
    const storage: typeof AsyncStorage = require('@react-native-async-storage/async-storage');
    await storage.clear();
    await storage.multiSet(Object.entries(rows));
    await keychain.setItemAsync('session', JSON.stringify(SIGNED_IN.data));
    await require('../restore').restore();
    expect(require('./session').session.getState().memberId).toBe(memberId);
    expect((await keychain.getItemAsync('session')) !== null).toBe(memberId !== null);
  });
});
