import { Image } from 'expo-image';
import { makeStyles } from '../../contexts/ThemeContext';
import { useLogoSource } from '../../contexts/useMedia';

export const Logo = () => <Image source={useLogoSource()} accessibilityLabel="" style={useStyles().logo} />;

const useStyles = makeStyles(({ colors, radius }) => ({
  logo: { width: 56, height: 56, borderRadius: radius.card, backgroundColor: colors.muted },
}));
