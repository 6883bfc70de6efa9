import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { useScreenSize } from '../contexts/useScreenSize';

interface TwoPaneProps {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  placeholder?: ReactNode;
}

/** List and detail side by side on a desktop. On a phone the detail, when there is one, takes the list's place. */
export function TwoPane({ list, detail, placeholder }: TwoPaneProps) {
  const styles = useStyles();
  const { fitsTwoPanes } = useScreenSize();
  return (
    <View style={styles.panes}>
      <View style={fitsTwoPanes ? styles.side : detail ? styles.hidden : styles.main}>{list}</View>
      {(fitsTwoPanes || Boolean(detail)) && <View style={styles.main}>{detail || placeholder}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: { width: 380, borderRightWidth: 1, borderRightColor: colors.divider },
  main: { flex: 1 },
  hidden: { display: 'none' },
}));
