import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Sheet } from '../Sheet';
import { DiscardDialog } from './UnsavedGuard';

type Write = Promise<{ error?: { message: string } }>;

interface EditorSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Write;
  /** For a record that exists: what archiving it will do, and the call that does it. */
  archive?: { message: string; run: () => Write };
  onClose: () => void;
  children: ReactNode;
}

/** A record's form in a sheet. It closes once saved or archived, and asks before it drops what was typed. */
export function EditorSheet<Values extends FieldValues, Output>(props: EditorSheetProps<Values, Output>) {
  const { title, form, onSave, archive, onClose, children } = props;
  const { t } = useTranslation();
  const toast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const [question, setQuestion] = useState<'discard' | 'archive' | null>(null);
  const [isWriting, setIsWriting] = useState(false);
  const [error, setError] = useState<{ message: string } | null>(null);

  async function finish(write: Write, message: string) {
    setIsWriting(true);
    const outcome = await write;
    setIsWriting(false);
    setQuestion(null);
    if (outcome.error) return setError(outcome.error);
    toast({ message, tone: 'success' });
    onClose();
  }

  const save = form.handleSubmit(
    values => finish(onSave(values), t('common.saved')),
    () => setError({ message: t('common.editor.unfinished') })
  );
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('common.save')} isLoading={isWriting} onPress={save} />
    </>
  );
  const archiving = { label: t('common.editor.archive'), variant: 'danger', icon: 'archive' } as const;
  return (
    <Sheet isOpen title={title} footer={footer} onClose={isDirty ? () => setQuestion('discard') : onClose}>
      {children}
      {archive && (
        <>
          <Button {...archiving} onPress={() => setQuestion('archive')} />
          <ConfirmDialog
            isOpen={question === 'archive'}
            title={t('common.editor.archiveQuestion')}
            message={archive.message}
            confirm={{ ...archiving, isLoading: isWriting, onPress: () => finish(archive.run(), t('common.editor.archived')) }}
            onClose={() => setQuestion(null)}
          />
        </>
      )}
      <DiscardDialog isOpen={question === 'discard'} onDiscard={onClose} onKeep={() => setQuestion(null)} />
    </Sheet>
  );
}
