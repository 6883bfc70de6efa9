import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { setPreferences } from '../services/preferences';
import { ThemeProvider, useTheme } from './ThemeContext';

/** A dark phone. As in AppearanceModule.kt, an override takes effect a moment later, and is then reported as the scheme. */
const mockWindow = { scheme: 'dark' };
const mockApply = (style: string) =>
  Promise.resolve().then(() => {
    mockWindow.scheme = style === 'unspecified' ? 'dark' : style;
    DeviceEventEmitter.emit('appearanceChanged', { colorScheme: mockWindow.scheme });
  });

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => jest.requireActual('react-native/Libraries/Utilities/useColorScheme'));
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: { getColorScheme: () => mockWindow.scheme, setColorScheme: mockApply, addListener: jest.fn(), removeListeners: jest.fn() },
}));

test("the chosen theme reaches the system's dialogs, and the phone's own comes back with System", async () => {
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });
  await act(async () => setPreferences({ themeMode: 'light' }));
  expect([result.current.isDark, mockWindow.scheme]).toEqual([false, 'light']);
  await act(async () => setPreferences({ themeMode: 'system' }));
  expect([result.current.isDark, mockWindow.scheme]).toEqual([true, 'dark']);
});
