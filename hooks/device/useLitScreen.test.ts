import { setAppState } from '../../tests/app/appState';
import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useLitScreen } from './useLitScreen';

/** As in expo-brightness: iOS has one level for the phone, and Android lays the window's own over it. */
const mockScreen = { system: 0.4, window: null as number | null, isAwake: false };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.window ?? mockScreen.system,
  setBrightnessAsync: async (level: number) =>
    void (mockScreen[require('react-native').Platform.OS === 'ios' ? 'system' : 'window'] = level),
  restoreSystemBrightnessAsync: async () => void (mockScreen.window = null),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => void (mockScreen.isAwake = true),
  deactivateKeepAwake: async () => void (mockScreen.isAwake = false),
}));

const after = (change: () => void) => act(async () => change());
const look = () => [mockScreen.window ?? mockScreen.system, mockScreen.isAwake];

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    mockScreen.system = 0.4;
  });

  test('the screen is bright and awake only while the code is in front, and goes back to the level that was last chosen', async () => {
    const code = renderHook(useLitScreen);
    await after(() => undefined);
    expect(look()).toEqual([1, true]);
    await after(() => setAppState('background'));
    expect(look()).toEqual([0.4, false]);

    mockScreen.system = 0.2;
    await after(() => setAppState('active'));
    expect(look()).toEqual([1, true]);
    await after(code.unmount);
    expect(mockScreen).toEqual({ system: 0.2, window: null, isAwake: false });
  });

  test('one code that follows another at once does not leave it bright', async () => {
    renderHook(useLitScreen).unmount();
    const second = renderHook(useLitScreen);
    await after(() => undefined);
    expect(look()).toEqual([1, true]);
    await after(second.unmount);
    expect(look()).toEqual([0.4, false]);
  });
});
