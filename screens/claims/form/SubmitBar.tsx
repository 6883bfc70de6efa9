import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Stack';
import { TapGuard } from '../../../components/TapGuard';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../contexts/ThemeContext';
import { Note } from './Note';

interface SubmitBarProps {
  preview: { points: number; bonuses: string | null };
  /** What stands in the way of submitting, in the member's words. */
  blockers: string[];
  warning: string | null;
  /** What went wrong with the last try. */
  failure: string | null;
  isUnreadable: boolean;
  isSubmitting: boolean;
  onSubmit: () => void;
  onRetake: () => void;
}

export function SubmitBar({ preview, blockers, warning, failure, isUnreadable, isSubmitting, onSubmit, onRetake }: SubmitBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isBlocked = blockers.length > 0;
  const points = isBlocked ? 0 : preview.points;
  const submit = { isDisabled: isBlocked, isLoading: isSubmitting, onPress: onSubmit, style: styles.button };
  return (
    <TapGuard>
      {(isBlocked || !failure ? blockers : [failure]).map(message => (
        <Note key={message} icon="error-outline" color="error">
          {message}
        </Note>
      ))}
      {warning && !isBlocked && (
        <Note icon="schedule" color="warning">
          {warning}
        </Note>
      )}
      {preview.bonuses && !isBlocked && (
        <Note icon="stars" color="success">
          {preview.bonuses}
        </Note>
      )}
      {isUnreadable ? (
        <Row wrap>
          <Button variant="secondary" label={t('claims.form.submitAnyway')} {...submit} />
          <Button label={t('claims.form.retakePhoto')} onPress={onRetake} style={styles.button} />
        </Row>
      ) : (
        <Row wrap gap="md">
          {points > 0 && (
            <Stack gap="none">
              <Text variant="caption" color="textSecondary">
                {t('claims.form.preview')}
              </Text>
              <Text variant="heading" color="success">
                {t('claims.result.won', { count: points })}
              </Text>
            </Stack>
          )}
          <Button label={t('claims.form.submit')} {...submit} />
        </Row>
      )}
    </TapGuard>
  );
}

const useStyles = makeStyles(() => ({ button: { flexGrow: 1, minWidth: 128 } }));
