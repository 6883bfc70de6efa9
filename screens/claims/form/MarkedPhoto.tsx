import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ZoomView } from '../../../components/zoom/ZoomView';
import { makeStyles } from '../../../contexts/ThemeContext';
import { READ_FIELDS, type ReadFieldName, readingOf } from '../../../domain/claims/claimForm';
import { type PhotoBox, type Prefill, SURE_CONFIDENCE } from '../../../domain/claims/reading';
import { lightTheme } from '../../../utils/theme';

interface MarkedPhotoProps {
  uri: string | null | undefined;
  aspectRatio: number;
  prefill: Prefill | null;
  /** The field whose place on the paper is brought up close. */
  shownField: ReadFieldName | null;
  onRetake: () => void;
  onDiscard: () => void;
}

const CLOSE_UP = 3;
// Receipts are white in the dark theme too.
const ON_PAPER = lightTheme.colors;

const percent = (fraction: number): DimensionValue => `${fraction * 100}%`;
const placeOf = ({ x, y, width, height }: PhotoBox) => ({
  left: percent(x),
  top: percent(y),
  width: percent(width),
  height: percent(height),
});

/** The photo, with a box around each field that was read: blue where the reader is sure, orange where it is not. */
export function MarkedPhoto({ uri, aspectRatio, prefill, shownField, onRetake, onDiscard }: MarkedPhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const box = prefill && shownField && readingOf(prefill, shownField)?.box;
  const focus = box ? { x: box.x + box.width / 2, y: box.y + box.height / 2, scale: CLOSE_UP } : null;
  return (
    <View style={styles.frame}>
      {uri && (
        <ZoomView aspectRatio={aspectRatio} maxScale={10} focus={focus}>
          <Image
            source={{ uri }}
            accessibilityLabel={t('claims.photo')}
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
          {READ_FIELDS.map(field => {
            const reading = prefill && readingOf(prefill, field);
            if (!reading?.box) return null;
            const look = reading.confidence < SURE_CONFIDENCE ? styles.unsure : styles.sure;
            return <View key={field} testID={`mark-${field}`} style={[styles.mark, look, placeOf(reading.box)]} />;
          })}
        </ZoomView>
      )}
      <View style={styles.actions}>
        <IconButton isRaised icon="photo-camera" label={t('claims.form.retake')} onPress={onRetake} />
        <IconButton isRaised icon="delete-outline" label={t('claims.discard')} onPress={onDiscard} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  frame: { height: 208, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.muted },
  mark: { position: 'absolute', borderRadius: 1 },
  sure: { boxShadow: `0 0 0 1px ${ON_PAPER.primary}`, backgroundColor: `${ON_PAPER.primary}26` },
  unsure: { boxShadow: `0 0 0 1px ${ON_PAPER.accent}`, backgroundColor: `${ON_PAPER.accent}33` },
  actions: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, gap: spacing.sm },
}));
