import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Select } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { redemptionSchema } from '../../../domain/vouchers/voucher';
import { useIsShown } from '../../../hooks/device/useIsShown';
import { useMall } from '../../../hooks/malls/useMall';
import { useCounter } from '../../../hooks/vouchers/useCounter';
import { useRedemption } from '../../../hooks/vouchers/useRedemption';
import { QrScanner } from './QrScanner';
import { RedemptionResult } from './RedemptionResult';

const typedCodeSchema = redemptionSchema.pick({ code: true });

function Counter({ tenantId }: { tenantId: string }) {
  const { t } = useTranslation();
  const isShown = useIsShown();
  const { redeem, onScan, result, dismiss, isPending } = useRedemption(tenantId);
  const form = useZodForm(typedCodeSchema, { code: '' });
  const submit = form.handleSubmit(({ code }) => redeem(code));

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
      <Button label={t('vouchers.redeem.action')} isLoading={isPending} onPress={submit} />
      {result && <RedemptionResult result={result} isRetrying={isPending} onRetry={() => void redeem(result.code)} onClose={close} />}
    </>
  );
}

export function RedeemScreen() {
  const { t } = useTranslation();
  const { malls } = useMall();
  const { resource, tenants, tenant, choose } = useCounter();
  const options = tenants.map(({ id, name, mallId, unit }) => ({
    value: id,
    label: name,
    detail: `${malls.find(mall => mall.id === mallId)?.name} · ${unit}`,
  }));
  return (
    <Screen>
      <ResourceView resource={resource}>
        {() => (
          <>
            <Select label={t('nav.tenant')} options={options} value={tenant?.id} onChange={choose} />
            {tenant ? (
              <Counter tenantId={tenant.id} />
            ) : (
              <EmptyState
                icon="qr-code-scanner"
                title={t('vouchers.redeem.chooseTenant')}
                message={t('vouchers.redeem.chooseTenantMessage')}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
