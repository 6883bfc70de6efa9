import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

// Import this before the code that listens: Jest's own AppState never calls back.
AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(`app ${type}`, listener);

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  DeviceEventEmitter.emit('app change', state);
}

/** The app is left and comes back, as it also does around each of Android's permission requests. */
export function leaveAndReturn(): void {
  setAppState('background');
  setAppState('active');
}
