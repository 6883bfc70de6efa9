import { type ReactNode, useState } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { DiscardDialog } from '../../components/form/UnsavedGuard';
import { Sheet } from '../../components/Sheet';

interface DecisionSheetProps {
  title: string;
  confirm: ButtonProps;
  error: { message: string } | null;
  /** Closing asks first. */
  hasTypedText: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function DecisionSheet({ title, confirm, error, hasTypedText, onClose, children }: DecisionSheetProps) {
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
