import { leaveAndReturn } from '../../tests/app/appState';
import { act, renderHook } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useQrCamera } from './useQrCamera';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() } }));

const passTime = () => act(() => jest.advanceTimersByTimeAsync(1_000));

test('a camera that is denied for good is asked for once, and opens when Settings has allowed it', async () => {
  jest.useFakeTimers();
  const permission = { granted: false, canAskAgain: false };
  const look = jest.mocked(Camera.getCameraPermissionsAsync).mockImplementation(async () => permission as never);
  // Android pauses the app for the request, also when it shows no dialog, and resumes it after the answer.
  const ask = jest.mocked(Camera.requestCameraPermissionsAsync).mockImplementation(() => {
    if (!permission.granted) setTimeout(leaveAndReturn, 100);
    return look();
  });

  const { result } = renderHook(useQrCamera);
  await act(async () => undefined);
  await passTime();
  expect([result.current.status, ask.mock.calls.length]).toEqual(['blocked', 1]);

  permission.granted = true;
  await act(async () => leaveAndReturn());
  expect(result.current.status).toBe('ready');
});
