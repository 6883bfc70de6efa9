import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ResourceView } from '../../components/ResourceView';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { TapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRupiah } from '../../domain/common/money';
import { useUnseenClaims } from '../../hooks/oversight/useOversight';
import { ClaimWithPhoto } from './ClaimCard';
import { ConfirmOrReverse } from './ConfirmOrReverse';
import { ReverseAll } from './ReverseAll';

interface UnseenClaimsProps {
  memberId: string;
  onOpen: (id: string) => void;
}

/** A person's automatic approvals that nobody has looked at, each to confirm or reverse. */
export function UnseenClaims({ memberId, onOpen }: UnseenClaimsProps) {
  const { t } = useTranslation();
  const unseen = useUnseenClaims(memberId);
  const claims = [...unseen.items].sort((a, b) => Number(b.isSpotCheck) - Number(a.isSpotCheck));
  const isOwn = claims.some(claim => claim.isOwn);
  return (
    <Stack gap="sm">
      <SectionHeader title={t('oversight.unseen')} />
      <ResourceView resource={unseen}>
        {({ totals }) => (
          <>
            <Text variant="small" color="textSecondary">
              {totals.claims > 0
                ? t('oversight.unseenTotals', { count: totals.claims, amount: formatRupiah(totals.amountIdr) })
                : t('oversight.noUnseen')}
            </Text>
            {claims.map(claim => (
              <Card key={claim.id} testID="unseen-claim">
                <Touchable onPress={() => onOpen(claim.id)}>
                  <ClaimWithPhoto claim={claim} note={claim.isSpotCheck ? t('oversight.spotCheck') : undefined} />
                </Touchable>
                {!isOwn && (
                  // When a card goes, the next one's buttons come to lie under the finger.
                  <TapGuard resetKey={totals.claims}>
                    <ConfirmOrReverse isInList claim={claim} />
                  </TapGuard>
                )}
              </Card>
            ))}
            {unseen.hasMore && <Button variant="text" label={t('oversight.more')} onPress={unseen.loadMore} />}
            {totals.claims > 1 && !isOwn && <ReverseAll memberId={memberId} totals={totals} />}
          </>
        )}
      </ResourceView>
    </Stack>
  );
}
