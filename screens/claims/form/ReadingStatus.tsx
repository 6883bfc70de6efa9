import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { ReaderDownload } from '../ReaderDownload';
import { Note } from './Note';

interface ReadingStatusProps {
  isReading: boolean;
  wasRead: boolean;
  readerDownload: number | null;
}

export function ReadingStatus({ isReading, wasRead, readerDownload }: ReadingStatusProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite">
      {!isReading ? (
        <Note icon={wasRead ? 'auto-awesome' : 'edit'} color="info">
          {t(wasRead ? 'claims.form.read' : 'claims.form.byHand')}
        </Note>
      ) : (
        <Row gap="xs">
          <ActivityIndicator aria-hidden color={colors.info} />
          <Text variant="small" color="info" style={styles.text}>
            {t('claims.form.reading')}
          </Text>
        </Row>
      )}
      {isReading && readerDownload !== null && <ReaderDownload progress={readerDownload} />}
    </View>
  );
}

const useStyles = makeStyles(() => ({ text: { flex: 1 } }));
