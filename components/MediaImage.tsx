import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { useMediaSource } from '../contexts/useMedia';
import { Icon, type IconName } from './Icon';

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'allowDownscaling'> {
  mediaKey: string | null | undefined;
  /** Leave it out when the image only decorates. */
  label?: string;
  /** Sent with the token and never written to disk: receipt photos and member-only artwork. */
  isPrivate?: boolean;
  /** Shown when there is no image. */
  fallbackIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({ mediaKey, label = '', isPrivate = false, fallbackIcon = 'image', style, ...image }: MediaImageProps) {
  const styles = useStyles();
  const { source, isMissing } = useMediaSource(mediaKey, isPrivate);
  const [failed, setFailed] = useState<unknown>();
  return (
    <View style={[styles.frame, style]}>
      {isMissing || failed === source ? (
        <Icon name={fallbackIcon} />
      ) : (
        source && (
          <Image
            {...image}
            source={source}
            accessibilityLabel={label}
            recyclingKey={mediaKey}
            cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
            onError={() => setFailed(source)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.muted },
}));
