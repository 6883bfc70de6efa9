import EventEmitter from 'eventemitter3';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { watchNetwork } from './watchNetwork';

/** A hint only: the API may answer when this says offline, and the other way round. */
export const connectivity = createStore(() => ({ isOnline: true }));

type Moment = 'reconnect' | 'foreground' | 'background';
const events = new EventEmitter<Moment>();

watchNetwork(isOnline => {
  const wasOnline = connectivity.getState().isOnline;
  connectivity.setState({ isOnline });
  if (isOnline && !wasOnline) events.emit('reconnect');
});

AppState.addEventListener('change', state => {
  if (state === 'active') events.emit('foreground');
  if (state === 'background') events.emit('background');
});

const subscriber = (moment: Moment) => (listener: () => void) => {
  events.on(moment, listener);
  return () => void events.off(moment, listener);
};

export const onReconnect = subscriber('reconnect');
export const onForeground = subscriber('foreground');
export const onBackground = subscriber('background');
export const isInForeground = () => AppState.currentState !== 'background';
