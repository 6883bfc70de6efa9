import { Stack } from '../components/Stack';
import { useSession } from '../hooks/account/useSession';
import { useChosenMall } from '../hooks/malls/useMall';
import { SignInFailure } from '../screens/account/SignInFailure';
import { FirstProfileScreen } from '../screens/FirstProfileScreen';
import { FirstMallScreen } from '../screens/MallPickerScreen';
import { RootNavigator } from './RootNavigator';

const HIDDEN = { display: 'none' } as const;

/** The two steps that come before the app. A link or screen that they interrupt continues afterwards. */
export function Entrance() {
  const mall = useChosenMall();
  const needsProfile = useSession().member?.name === '';
  if (!mall) return <FirstMallScreen />;
  return (
    <>
      <Stack grow gap="none" style={needsProfile && HIDDEN}>
        <RootNavigator />
      </Stack>
      {needsProfile && <FirstProfileScreen />}
      <SignInFailure />
    </>
  );
}
