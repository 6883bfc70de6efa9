import { type ReactNode, useState } from 'react';
import { ErrorBanner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Sheet } from '../Sheet';
import { DiscardDialog } from './UnsavedGuard';

interface FormSheetProps {
  title: string;
  confirm: ButtonProps;
  error: { message: string } | null;
  /** Closing asks first. */
  hasTypedText: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, over the one button that sends it. */
export function FormSheet({ title, confirm, error, hasTypedText, onClose, children }: FormSheetProps) {
  const [isAsking, setIsAsking] = useState(false);
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button {...confirm} />
    </>
  );
  return (
    <Sheet isOpen title={title} footer={footer} onClose={hasTypedText ? () => setIsAsking(true) : onClose}>
      {children}
      <DiscardDialog isOpen={isAsking} onDiscard={onClose} onKeep={() => setIsAsking(false)} />
    </Sheet>
  );
}
