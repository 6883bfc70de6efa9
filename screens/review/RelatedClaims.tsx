import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { ClaimCase, StaffReceipt } from '../../domain/claims/review';
import { useMall } from '../../hooks/malls/useMall';
import { ClaimCard, ClaimWithPhoto } from './ClaimCard';
import { UnseenClaims } from './UnseenClaims';

export function RelatedClaims({ claim, onOpen }: { claim: ClaimCase; onOpen: (id: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { zoneOf } = useMall();
  const { member, lookAlikes, lookAlikesElsewhere, recentClaims } = claim;
  const duplicates = claim.duplicates.filter(({ id }) => !lookAlikes.some(other => other.id === id));
  const withPhoto = (other: StaffReceipt) => (
    <Card key={other.id} onPress={() => onOpen(other.id)}>
      <ClaimWithPhoto
        claim={other}
        note={t(other.memberId === claim.memberId ? 'review.bySameMember' : 'review.byOtherMember', {
          time: format.dateTime(other.createdAt, zoneOf(other.mallId)),
        })}
      />
    </Card>
  );
  return (
    <>
      {claim.isRoutineCheck && <UnseenClaims memberId={claim.memberId} onOpen={onOpen} />}
      {duplicates.length > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('review.duplicates')} />
          {duplicates.map(withPhoto)}
        </Stack>
      )}
      {lookAlikes.length + lookAlikesElsewhere > 0 && (
        <Stack gap="sm">
          <SectionHeader title={t('review.lookAlikes')} />
          {lookAlikes.map(withPhoto)}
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
        <Button
          variant="text"
          icon="person-search"
          label={t('oversight.check')}
          onPress={() => navigation.navigate('StaffPerson', { id: claim.memberId })}
        />
      </Stack>
    </>
  );
}
