import { type ReactNode, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FormSheet } from '../../components/form/FormSheet';
import { Input } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScreenSize } from '../../contexts/useScreenSize';
import { MAX_REASON_LENGTH } from '../../domain/api/schemas';
import type { Preset } from '../../domain/claims/rejection';
import { type Reversal, reversalSchema } from '../../domain/claims/review';
import { useShortcuts } from '../../hooks/device/useShortcuts';
import { currentLanguage } from '../../locales/i18n';
import { PRESET_WORDS } from '../../locales/server/rejections';

export const useReasonForm = (preset?: Preset) => useZodForm(reversalSchema, { preset, reason: '' });

interface ReasonSheetProps {
  title: string;
  form: ReturnType<typeof useReasonForm>;
  presets: readonly Preset[];
  labels: { note?: string; confirm: string };
  action: { isPending: boolean; error: { message: string } | null; reset: () => void };
  onSubmit: (reason: Reversal) => Promise<void>;
  onClose: () => void;
  /** What the choice leads to, under the presets. */
  children?: ReactNode;
}

/** Asks for a preset reason, a typed one or both. */
export function ReasonSheet({ title, form, presets, labels, action, onSubmit, onClose, children }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { fitsTwoPanes } = useScreenSize();
  const [chosen, typed] = useWatch({ control: form.control, name: ['preset', 'reason'] });
  const note = useField({
    control: form.control,
    name: 'reason',
    label: labels.note ?? t('review.ownWords'),
    hint: t('review.ownWordsHint'),
  });
  const noteInput = useRef<TextInput>(null);
  const submit = form.handleSubmit(onSubmit);
  useOnEdit(form, action.reset);

  function choose(preset: Preset) {
    form.setValue('preset', preset === chosen ? undefined : preset);
    // From the note, Enter confirms. The form's own setFocus is deferred, and would miss a quick typist's next keys.
    if (fitsTwoPanes) noteInput.current?.focus();
  }
  useShortcuts(Object.fromEntries(presets.map((preset, index) => [index + 1, () => choose(preset)])), { isInDialog: true });

  return (
    <FormSheet
      title={title}
      confirm={{ variant: 'danger', label: labels.confirm, isLoading: action.isPending, onPress: submit }}
      error={action.error}
      hasTypedText={Boolean(typed)}
      onClose={onClose}
    >
      <Stack gap="none" role="radiogroup" aria-label={t('review.reasonGiven')}>
        {presets.map((preset, index) => {
          const words = PRESET_WORDS[currentLanguage()][preset];
          const label = words.charAt(0).toUpperCase() + words.slice(1);
          const isChosen = preset === chosen;
          return (
            <Touchable key={preset} role="radio" aria-label={label} aria-checked={isChosen} onPress={() => choose(preset)} style={CENTRED}>
              <Row>
                <Icon name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'} color={isChosen ? 'primary' : 'textSecondary'} />
                <Stack grow>
                  <Text variant="small">{label}</Text>
                </Stack>
                {fitsTwoPanes && (
                  <Text variant="tag" color="textSecondary">
                    {index + 1}
                  </Text>
                )}
              </Row>
            </Touchable>
          );
        })}
      </Stack>
      {children}
      <Input
        {...note.labelling}
        ref={noteInput}
        value={typed}
        onChangeText={note.field.onChange}
        maxLength={MAX_REASON_LENGTH}
        onSubmitEditing={() => void submit()}
      />
    </FormSheet>
  );
}

const CENTRED = { justifyContent: 'center' } as const;
