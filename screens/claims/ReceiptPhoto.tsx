import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../components/MediaImage';
import { ZoomView } from '../../components/zoom/ZoomView';
import { makeStyles } from '../../contexts/ThemeContext';

export function ReceiptPhoto({ imageKey, height }: { imageKey: string; height: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <View style={[styles.photo, { height }]}>
      <ZoomView aspectRatio={aspectRatio}>
        <MediaImage
          isPrivate
          mediaKey={imageKey}
          label={t('claims.photo')}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  photo: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.muted },
}));
