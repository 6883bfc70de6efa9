import { View } from 'react-native';
import { makeStyles } from '../../../contexts/ThemeContext';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Four corners in the shape of a till receipt. */
export function FramingGuide() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.guide}>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
}

const EDGE = 4;

const useStyles = makeStyles(({ colors, radius }) => ({
  guide: { flex: 1, alignSelf: 'center', width: '90%', maxWidth: 380, minHeight: 96 },
  corner: { position: 'absolute', width: 40, height: 40, borderColor: colors.accent },
  topLeft: { top: 0, left: 0, borderTopWidth: EDGE, borderLeftWidth: EDGE, borderTopLeftRadius: radius.card },
  topRight: { top: 0, right: 0, borderTopWidth: EDGE, borderRightWidth: EDGE, borderTopRightRadius: radius.card },
  bottomLeft: { bottom: 0, left: 0, borderBottomWidth: EDGE, borderLeftWidth: EDGE, borderBottomLeftRadius: radius.card },
  bottomRight: { bottom: 0, right: 0, borderBottomWidth: EDGE, borderRightWidth: EDGE, borderBottomRightRadius: radius.card },
}));
