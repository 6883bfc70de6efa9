import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ZoomPhoto } from '../../components/zoom/ZoomPhoto';
import { makeStyles } from '../../contexts/ThemeContext';
import { useShortcuts } from '../../hooks/device/useShortcuts';

interface CasePhotoProps {
  imageKey: string | null;
  /** Of two photos, the T key turns one. */
  hasShortcut?: boolean;
  style: StyleProp<ViewStyle>;
}

export function CasePhoto({ imageKey, hasShortcut = true, style }: CasePhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [quarterTurns, setQuarterTurns] = useState(0);
  const turn = () => setQuarterTurns(turns => (turns + 1) % 4);
  useShortcuts(hasShortcut ? { t: turn } : {});

  return (
    <View style={[styles.frame, style]}>
      {imageKey ? (
        <>
          <ZoomPhoto imageKey={imageKey} label={t('review.photo')} quarterTurns={quarterTurns} />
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
