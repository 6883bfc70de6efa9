import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { problemIn } from './busyFields';
import { FormSheet } from './FormSheet';
import { useOnEdit } from './useOnEdit';

type Failure = { message: string; code?: string | null };
type Write = Promise<{ error?: Failure; later?: Promise<Failure | null> }>;

interface EditorSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Write;
  /** In place of "Saved". */
  savedMessage?: string;
  /** For a record that exists: what archiving it will do, and the call that does it. */
  archive?: { message: string; run: () => Write; words?: Record<'label' | 'question' | 'done', string> };
  onClose: () => void;
  children: ReactNode;
}

/** A record's form in a sheet. It closes once saved or archived, and asks before it drops what was typed. */
export function EditorSheet<Values extends FieldValues, Output>(props: EditorSheetProps<Values, Output>) {
  const { title, form, onSave, savedMessage, archive, onClose, children } = props;
  const { t } = useTranslation();
  const toast = useToast();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isAskingToArchive, setIsAskingToArchive] = useState(false);
  const [isWriting, setIsWriting] = useState(false);
  const [error, setError] = useState<Failure | null>(null);
  useOnEdit(form, () => setError(null));

  async function finish(write: Write, message: string) {
    setIsWriting(true);
    setError(null);
    const outcome = await write;
    setIsWriting(false);
    setIsAskingToArchive(false);
    void outcome.later?.then(known => setError(shown => (shown === outcome.error ? known : shown)));
    if (outcome.error) return setError(outcome.error.code === 'not_found' ? { message: t('common.editor.gone') } : outcome.error);
    toast({ message, tone: 'success' });
    onClose();
  }

  const problem = problemIn(errors);
  const save = form.handleSubmit(values => finish(onSave(values), savedMessage ?? t('common.saved')));
  const words = archive?.words ?? {
    label: t('common.editor.archive'),
    question: t('common.editor.archiveQuestion'),
    done: t('common.editor.archived'),
  };
  const archiving = { label: words.label, variant: 'danger', icon: archive?.words ? undefined : 'archive' } as const;
  return (
    <FormSheet
      title={title}
      confirm={{ label: t('common.save'), isLoading: isWriting, onPress: save }}
      error={problem ? { message: t(problem) } : error}
      hasTypedText={isDirty}
      onClose={onClose}
    >
      {children}
      {archive && (
        <>
          <Button {...archiving} onPress={() => setIsAskingToArchive(true)} />
          <ConfirmDialog
            isOpen={isAskingToArchive}
            title={words.question}
            message={archive.message}
            confirm={{ ...archiving, isLoading: isWriting, onPress: () => finish(archive.run(), words.done) }}
            onClose={() => setIsAskingToArchive(false)}
          />
        </>
      )}
    </FormSheet>
  );
}
