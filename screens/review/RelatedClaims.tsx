import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/MediaImage';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { ClaimCase } from '../../domain/claims/review';
import { useMall } from '../../hooks/malls/useMall';
import { ClaimCard, ClaimFacts } from './ClaimCard';

export function RelatedClaims({ claim, onOpen }: { claim: ClaimCase; onOpen: (id: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { zoneOf } = useMall();
  const { member, lookAlikes, lookAlikesElsewhere, recentClaims } = claim;
  return (
    <>
      {lookAlikes.length + lookAlikesElsewhere > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('review.lookAlikes')} />
          {lookAlikes.map(other => (
            <Card key={other.id} onPress={() => onOpen(other.id)}>
              <ClaimFacts claim={other} />
              <Text variant="small">
                {t(other.memberId === claim.memberId ? 'review.bySameMember' : 'review.byOtherMember', {
                  time: format.dateTime(other.createdAt, zoneOf(other.mallId)),
                })}
              </Text>
              {other.imageKey && <MediaImage isPrivate mediaKey={other.imageKey} contentFit="contain" style={THUMBNAIL} />}
            </Card>
          ))}
          {lookAlikesElsewhere > 0 && <Banner tone="warning" message={t('review.elsewhere', { count: lookAlikesElsewhere })} />}
        </Stack>
      )}
      <Stack gap="sm">
        <SectionHeader title={t('review.recentClaims')} />
        <Text variant="small" color="textSecondary">
          {t('review.member', {
            name: member.name || t('review.unnamed'),
            tier: t(`common.tier.${member.tier}`),
            date: format.dateIn(member.createdAt, zoneOf(claim.mallId)),
          })}
        </Text>
        {recentClaims.map(other => (
          <ClaimCard key={other.id} claim={other} isSelected={false} onPress={() => onOpen(other.id)} />
        ))}
        {recentClaims.length === 0 && <Text variant="small">{t('review.noOtherClaims')}</Text>}
      </Stack>
    </>
  );
}

const THUMBNAIL = { height: 260 };
