import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  // By default NetInfo pings a third party to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => onChange(state.isConnected !== false));
}
