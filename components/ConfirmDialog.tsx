import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps extends Omit<SheetProps, 'header' | 'footer'> {
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  error?: { message: string } | null;
}

/** A question, or a failure with a way forward. `isCentered={false}` makes it a bottom sheet. */
export function ConfirmDialog({ message, confirm, cancelLabel, error, children, ...sheet }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button {...confirm} />
      <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet isCentered {...sheet} footer={footer}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
