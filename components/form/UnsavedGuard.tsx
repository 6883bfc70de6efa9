import { NavigationContext, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ConfirmDialog } from '../ConfirmDialog';

export function DiscardDialog({ isOpen, onDiscard, onKeep }: { isOpen: boolean; onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirm={{ label: t('common.unsaved.discard'), variant: 'danger', onPress: onDiscard }}
      cancelLabel={t('common.unsaved.keep')}
      onClose={onKeep}
    />
  );
}

/** Asks before the screen, or the browser's tab, is closed. */
function LeaveGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !isActive) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isActive]);

  function discard() {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  // The question belongs to no screen, so that it shows when this one is closed from under another.
  return (
    <NavigationContext value={undefined}>
      <DiscardDialog isOpen={leaving !== null} onDiscard={discard} onKeep={() => setLeaving(null)} />
    </NavigationContext>
  );
}

/** Guards a form with unsaved input. Its submit handler may leave freely. */
export function UnsavedGuard<Values extends FieldValues, Output>({ control }: { control: Control<Values, unknown, Output> }) {
  const { isDirty, isSubmitting } = useFormState({ control });
  return <LeaveGuard isActive={isDirty && !isSubmitting} />;
}
