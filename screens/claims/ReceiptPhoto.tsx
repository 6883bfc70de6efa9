import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZoomPhoto } from '../../components/zoom/ZoomPhoto';
import { makeStyles } from '../../contexts/ThemeContext';

export function ReceiptPhoto({ imageKey, height }: { imageKey: string; height: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.photo, { height }]}>
      <ZoomPhoto imageKey={imageKey} label={t('claims.photo')} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  photo: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.muted },
}));
