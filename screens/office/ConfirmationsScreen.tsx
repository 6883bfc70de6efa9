import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Row, Stack } from '../../components/Stack';
import { TapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useToast } from '../../contexts/ToastContext';
import { useFormat } from '../../contexts/useFormat';
import type { Confirmation } from '../../domain/members/confirmation';
import { useMall } from '../../hooks/malls/useMall';
import { useConfirmationDecision, useConfirmations } from '../../hooks/office/useConfirmations';
import { useChangeTitle } from './useChangeTitle';

function Decision({ id, decision, ...button }: { id: string; decision: 'confirm' | 'decline' } & Pick<ButtonProps, 'label' | 'variant'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { run, isPending } = useConfirmationDecision(decision);

  async function decide() {
    const { ok, error } = await run({ params: { id } });
    toast(ok ? { message: t(`office.confirmations.done.${decision}`) } : { message: error.message, tone: 'error' });
  }

  return <Button {...button} size="small" isLoading={isPending} onPress={decide} style={GROWS} />;
}

function ConfirmationCard({ change, listKey }: { change: Confirmation; listKey: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, memberId, receiptId, approval, reason, mayConfirm, mayDecline } = change;
  const time = format.dateTime(change.askedAt, useMall().zoneOf(change.mallId));
  const title = useChangeTitle()(change);
  const open = () =>
    receiptId ? navigation.navigate('ReviewDesk', { id: receiptId }) : navigation.navigate('StaffMember', { id: memberId });
  return (
    <Card isFlush>
      <ListRow title={title} subtitle={t('office.confirmations.for', { name: change.memberName })} onPress={open} />
      <Stack gap="sm" style={styles.body}>
        {approval && (
          <Text variant="small">
            {[approval.tenantName, approval.receiptNo || t('review.reason.no_number'), format.date(approval.purchaseDate)].join(' · ')}
          </Text>
        )}
        {approval?.alias ? <Text variant="small">{t('review.keepAlias', { alias: approval.alias })}</Text> : null}
        {reason ? <Text variant="small">{reason}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {t('office.confirmations.asked', { name: change.askedByName, time })}
        </Text>
        {!mayConfirm && <Banner tone="neutral" message={t('office.confirmations.own')} />}
        <TapGuard resetKey={listKey}>
          <Row wrap>
            {mayDecline && (
              <Decision
                id={id}
                decision="decline"
                variant="danger"
                label={t(`office.confirmations.${mayConfirm ? 'decline' : 'withdraw'}`)}
              />
            )}
            {mayConfirm && <Decision id={id} decision="confirm" label={t('review.confirm')} />}
          </Row>
        </TapGuard>
      </Stack>
    </Card>
  );
}

export function ConfirmationsScreen() {
  const { t } = useTranslation();
  const waiting = useConfirmations();
  const listKey = waiting.items.map(({ id }) => id).join();
  return (
    <ResourceList
      resource={waiting}
      items={waiting.items}
      keyOf={change => change.id}
      empty={{ icon: 'task-alt', title: t('office.confirmations.emptyTitle'), message: t('office.confirmations.emptyMessage') }}
      renderItem={change => <ConfirmationCard key={change.id} change={change} listKey={listKey} />}
    />
  );
}

const GROWS = { flexGrow: 1 };

const useStyles = makeStyles(({ spacing }) => ({ body: { padding: spacing.md, paddingTop: 0 } }));
