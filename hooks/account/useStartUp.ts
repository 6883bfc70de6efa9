import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { restore } from '../../services/restore';
import { resumeSignIn, watchSignIn } from '../../services/session/signIn';
import { fonts } from '../../utils/theme';

const FONT_FILES = {
  [fonts.regular]: PlusJakartaSans_400Regular,
  [fonts.medium]: PlusJakartaSans_600SemiBold,
  [fonts.bold]: PlusJakartaSans_700Bold,
  ...MaterialIcons.font,
};

/** Whether the first screen can be shown. */
export function useStartUp(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restore()
      .then(resumeSignIn)
      .then(() => setIsRestored(true));
    return watchSignIn();
  }, []);
  return isRestored && (areFontsLoaded || fontError !== null);
}
