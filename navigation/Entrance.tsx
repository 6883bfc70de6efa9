import type { InitialState } from '@react-navigation/native';
import { useRef } from 'react';
import { useSession } from '../hooks/account/useSession';
import { useChosenMall } from '../hooks/malls/useMall';
import { SignInFailure } from '../screens/account/SignInFailure';
import { FirstProfileScreen } from '../screens/FirstProfileScreen';
import { FirstMallScreen } from '../screens/MallPickerScreen';
import { RootNavigator } from './RootNavigator';

/** The two steps that come before the app. A link or screen that they interrupt continues afterwards. */
export function Entrance() {
  const mall = useChosenMall();
  const needsProfile = useSession().member?.name === '';
  const lastState = useRef<InitialState>(undefined);
  if (!mall) return <FirstMallScreen />;
  return (
    <>
      {/* Merely hidden, the navigator would go on taking Back, showing its sheets and running the camera. */}
      {needsProfile ? <FirstProfileScreen /> : <RootNavigator lastState={lastState} />}
      <SignInFailure />
    </>
  );
}
