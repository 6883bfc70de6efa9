import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { asSentence } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Input } from '../../components/form/Input';
import { useToast } from '../../contexts/ToastContext';
import { useConfirmContact, useRequestContactCode } from '../../hooks/account/useProfile';

const KEYPADS = { email: { inputMode: 'email', autoComplete: 'email' }, phone: { inputMode: 'tel', autoComplete: 'tel' } } as const;

/** Takes a new address, then the code that was sent to it. */
export function ContactDialog({ channel, onClose }: { channel: 'email' | 'phone'; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const request = useRequestContactCode();
  const confirmation = useConfirmContact();
  const [address, setAddress] = useState('');
  const [code, setCode] = useState('');
  const [requestId, setRequestId] = useState<string>();

  async function sendCode() {
    confirmation.reset();
    setCode('');
    setRequestId((await request.run({ body: { [channel]: address } })).data?.requestId);
  }

  async function confirm(requestId: string) {
    if (!(await confirmation.run({ body: { requestId, code } })).ok) return;
    toast({ message: t('common.saved'), tone: 'success' });
    onClose();
  }

  const action = requestId
    ? {
        label: t('profile.contact.confirm'),
        isDisabled: !code.trim(),
        isLoading: confirmation.isPending,
        onPress: () => confirm(requestId),
      }
    : { label: t('profile.contact.send'), isDisabled: !address.trim(), isLoading: request.isPending, onPress: sendCode };
  const { error } = requestId ? confirmation : request;
  const refusal = error?.isRefusal ? asSentence(error.message) : undefined;
  return (
    <ConfirmDialog isOpen title={t(`profile.${channel}`)} confirm={action} error={refusal ? null : error} onClose={onClose}>
      {requestId ? (
        <>
          <Input
            key="code"
            label={t('profile.contact.code')}
            hint={t('profile.contact.sentTo', { address })}
            error={refusal}
            value={code}
            onChangeText={setCode}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <Button variant="text" size="small" label={t('profile.contact.again')} onPress={() => setRequestId(undefined)} />
        </>
      ) : (
        <Input
          {...KEYPADS[channel]}
          label={t(`profile.contact.${channel}`)}
          hint={t('profile.contact.hint')}
          error={refusal}
          value={address}
          onChangeText={setAddress}
          autoCapitalize="none"
          autoFocus
        />
      )}
    </ConfirmDialog>
  );
}
