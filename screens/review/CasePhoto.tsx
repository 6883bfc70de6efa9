import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/MediaImage';
import { ZoomView } from '../../components/zoom/ZoomView';
import { makeStyles } from '../../contexts/ThemeContext';
import { useShortcuts } from '../../hooks/device/useShortcuts';

/** The photo's box before it is turned, such that afterwards it fills a parent of the turned shape. */
function turnedBox(aspectRatio: number, quarterTurns: number): ViewStyle {
  const stretch = quarterTurns % 2 === 1 ? aspectRatio : 1;
  const [width, height] = [100 * stretch, 100 / stretch];
  return {
    position: 'absolute',
    width: `${width}%`,
    height: `${height}%`,
    left: `${(100 - width) / 2}%`,
    top: `${(100 - height) / 2}%`,
    transform: [{ rotate: `${90 * quarterTurns}deg` }],
  };
}

interface CasePhotoProps {
  imageKey: string | null;
  /** Of two photos, the T key turns one. */
  hasShortcut?: boolean;
  style: StyleProp<ViewStyle>;
}

export function CasePhoto({ imageKey, hasShortcut = true, style }: CasePhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const turn = () => setQuarterTurns(turns => (turns + 1) % 4);
  useShortcuts(hasShortcut ? { t: turn } : {});

  return (
    <View style={[styles.frame, style]}>
      {imageKey ? (
        <>
          <ZoomView aspectRatio={quarterTurns % 2 === 1 ? 1 / aspectRatio : aspectRatio}>
            <MediaImage
              isPrivate
              mediaKey={imageKey}
              label={t('review.photo')}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={turnedBox(aspectRatio, quarterTurns)}
            />
          </ZoomView>
          <IconButton isRaised icon="rotate-right" label={t('review.rotate')} onPress={turn} style={styles.turn} />
        </>
      ) : (
        <EmptyState icon="hide-image" title={t('review.noPhoto.title')} message={t('review.noPhoto.message')} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.muted },
  turn: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
