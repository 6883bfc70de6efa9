import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { FormSheet } from '../../components/form/FormSheet';
import { Input } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { useZodForm } from '../../components/form/useZodForm';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScreenSize } from '../../contexts/useScreenSize';
import { MAX_REASON_LENGTH } from '../../domain/api/schemas';
import { type Preset, REJECT_PRESETS, REVERSE_PRESETS } from '../../domain/claims/rejection';
import { rejectionSchema, type StaffReceipt } from '../../domain/claims/review';
import { useShortcuts } from '../../hooks/device/useShortcuts';
import { useDecision } from '../../hooks/review/useReviewDesk';
import { currentLanguage } from '../../locales/i18n';
import { PRESET_WORDS } from '../../locales/server/rejections';

interface ReasonSheetProps {
  kind: 'reject' | 'reverse';
  claim: Pick<StaffReceipt, 'id' | 'points'>;
  /** In place of the review desk's words. */
  labels?: { note: string; confirm: string };
  onDone: (claim: StaffReceipt) => void;
  onClose: () => void;
}

/** Rejects a claim or reverses a receipt, with a preset reason, a typed one or both. */
export function ReasonSheet({ kind, claim, labels, onDone, onClose }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { fitsTwoPanes } = useScreenSize();
  const decision = useDecision(kind);
  const form = useZodForm(rejectionSchema, { reason: '' });
  const chosen = useWatch({ control: form.control, name: 'preset' });
  const note = useField({
    control: form.control,
    name: 'reason',
    label: labels?.note ?? t('review.ownWords'),
    hint: t('review.ownWordsHint'),
  });
  const noteInput = useRef<TextInput>(null);
  const presets: readonly Preset[] = kind === 'reject' ? REJECT_PRESETS : REVERSE_PRESETS;

  const submit = form.handleSubmit(async body => {
    const { ok, data } = await decision.run({ params: { id: claim.id }, body });
    if (ok) onDone(data);
  });

  function choose(preset: Preset) {
    form.setValue('preset', preset === chosen ? undefined : preset);
    // From the note, Enter confirms. The form's own setFocus is deferred, and would miss a quick typist's next keys.
    if (fitsTwoPanes) noteInput.current?.focus();
  }
  useShortcuts(Object.fromEntries(presets.map((preset, index) => [index + 1, () => choose(preset)])), { isInDialog: true });

  return (
    <FormSheet
      title={t(`review.${kind}Title`)}
      confirm={{ variant: 'danger', label: labels?.confirm ?? t(`review.${kind}Confirm`), isLoading: decision.isPending, onPress: submit }}
      error={decision.error}
      hasTypedText={Boolean(note.field.value)}
      onClose={onClose}
    >
      {kind === 'reverse' && <Text color="textSecondary">{t('review.reverseNote', { count: claim.points })}</Text>}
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
      <Input
        {...note.labelling}
        ref={noteInput}
        value={note.field.value}
        onChangeText={note.field.onChange}
        maxLength={MAX_REASON_LENGTH}
        onSubmitEditing={() => void submit()}
      />
    </FormSheet>
  );
}

const CENTRED = { justifyContent: 'center' } as const;
