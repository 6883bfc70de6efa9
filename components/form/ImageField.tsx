import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../contexts/ThemeContext';
import { useImageUpload } from '../../contexts/useMedia';
import type { UploadKind } from '../../services/media/uploadFromGallery';
import { Button } from '../Button';
import { MediaImage } from '../MediaImage';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Stack';
import { useBusyField } from './busyFields';
import { Field } from './Field';
import { useField, type FieldProps } from './useField';

/** Picks and uploads an image. The value is its media key, or null. */
export function ImageField<Values extends FieldValues, Output>(props: FieldProps<Values, Output> & { kind: UploadKind }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field, labelling } = useField(props);
  const { pick, progress, error } = useImageUpload(props.kind, field.onChange);
  useBusyField(props.control, props.name, progress !== null, () => labelling.error && field.onChange(field.value));
  const label = t(field.value ? 'common.image.replace' : 'common.image.choose');
  return (
    <Field {...labelling} error={error ?? labelling.error}>
      <Row wrap>
        <MediaImage isPrivate mediaKey={field.value} label={props.label} style={[styles.preview, styles[props.kind]]} />
        <Button variant="secondary" size="small" label={label} isLoading={progress !== null} onPress={pick} />
        {field.value ? <Button variant="text" size="small" label={t('common.remove')} onPress={() => field.onChange(null)} /> : null}
      </Row>
      {progress !== null && <ProgressBar value={progress} label={t('common.image.uploading')} />}
    </Field>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  preview: { height: 72, borderRadius: radius.control },
  logo: { width: 72 },
  promo: { width: 128 },
  reward: { width: 72 },
}));
