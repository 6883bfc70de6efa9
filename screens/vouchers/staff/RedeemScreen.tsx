import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { useIsShown } from '../../../contexts/useIsShown';
import { type Counter, redemptionSchema } from '../../../domain/vouchers/voucher';
import { useRedemption } from '../../../hooks/vouchers/useRedemption';
import { AtCounter } from './AtCounter';
import { QrScanner } from './QrScanner';
import { RedemptionResult } from './RedemptionResult';

const typedCodeSchema = redemptionSchema.pick({ code: true });

function Scanning({ counter }: { counter: Counter }) {
  const { t } = useTranslation();
  const isShown = useIsShown();
  const { check, proceed, onScan, result, dismiss, isPending } = useRedemption(counter);
  const form = useZodForm(typedCodeSchema, { code: '' });
  const submit = form.handleSubmit(({ code }) => check(code));

  function close() {
    // A code that was mistyped, or never checked, stays to be corrected or sent again.
    if (result?.ok || result?.error.status === 409) form.reset();
    dismiss();
  }

  return (
    <>
      {isShown && <QrScanner onScan={onScan} isBusy={isPending} />}
      <TextField
        control={form.control}
        name="code"
        label={t('vouchers.redeem.typed')}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('vouchers.redeem.check')} isLoading={isPending} onPress={submit} />
      {result && <RedemptionResult counter={counter} result={result} isPending={isPending} onProceed={proceed} onClose={close} />}
    </>
  );
}

export const RedeemScreen = () => <AtCounter>{counter => <Scanning counter={counter} />}</AtCounter>;
