import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../contexts/ThemeContext';
import { collectState, isLockedOffer, type Promo, type PromoInput } from '../../../domain/promos/promo';
import { useNow } from '../../../hooks/device/useNow';
import { useTenants } from '../../../hooks/directory/useTenants';
import { useVoucherTemplates } from '../../../hooks/vouchers/useVoucherTemplates';
import { CollectBar } from '../CollectBar';
import { JoinInvitation } from '../JoinInvitation';
import { PromoView } from '../PromoView';

const VIEWERS = ['member', 'guest'] as const;
const doNothing = () => undefined;

/** The form's values, as a member who qualifies and as a guest would see them. */
export function PromoPreview({ input, onClose }: { input: PromoInput; onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [viewer, setViewer] = useState<(typeof VIEWERS)[number]>('member');
  const now = useNow(1_000);
  const template = useVoucherTemplates().items.find(({ id }) => id === input.voucherTemplateId);
  const tenants = useTenants().items;
  const { imageKey = null, voucherTemplateId = null, category = null, tenantId = null, minTier = null, featured = false } = input;
  const { earning = null, scope = null, audience = null, bindsVoucher = true } = input;
  const takenAt = template?.tenantIds.length ? template.tenantIds : [bindsVoucher && tenantId];
  const tenantNames = tenants.filter(({ id }) => takenAt.includes(id)).map(({ name }) => name);
  const isLocked = viewer === 'guest' && minTier !== null;
  const unclaimed = { collected: 0, collectedElsewhere: 0, voucherId: null, isClosed: false };
  const promo: Promo = {
    ...input,
    ...{ imageKey, voucherTemplateId, category, tenantId, minTier, featured, earning, scope, audience, bindsVoucher, isLocked },
    id: 'preview',
    status: 'published',
    body: isLockedOffer({ isLocked, voucherTemplateId, earning }) ? '' : input.body,
    tenant: tenants.find(({ id }) => id === tenantId) ?? null,
    offer: template ? { ...template, ...unclaimed, tenantNames, remaining: template.totalLimit - template.issued } : null,
    pointsNeeded: 0,
    isBudgetGone: false,
    standing: viewer === 'member' ? { pointsLeft: null, spentIdr: 0, vouchersWon: 0, vouchersLeft: 1 } : null,
  };
  const state = collectState(promo, { isSignedIn: viewer === 'member', isOnline: true, now });
  const tabs = VIEWERS.map(value => ({ value, label: t(`promos.preview.${value}`) }));
  return (
    <Sheet
      isOpen
      title={t('promos.preview.title')}
      onClose={onClose}
      header={<SegmentedTabs options={tabs} value={viewer} onChange={setViewer} />}
    >
      <Stack pointerEvents="none" style={styles.page}>
        {viewer === 'guest' && (promo.memberOnly || audience) ? (
          <>
            <Text color="textSecondary">{t('promos.preview.hidden')}</Text>
            <JoinInvitation onJoin={doNothing} />
          </>
        ) : (
          <>
            <PromoView promo={promo} now={now} isPreview />
            {state && <CollectBar promo={promo} state={state} onCollect={doNothing} />}
          </>
        )}
      </Stack>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: { marginHorizontal: -spacing.md, padding: spacing.md, backgroundColor: colors.page },
}));
