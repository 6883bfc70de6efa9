import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import type { MemberCard } from '../../domain/api/points';
import { useProgramme } from '../../hooks/programme/useProgramme';

export function MemberHeading({ member }: { member: MemberCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useProgramme();
  const joined = t('points.staff.joined', { date: format.dateIn(member.createdAt, timeZone) });
  return (
    <Stack gap="none">
      <Text variant="title" role="heading">
        {member.name || t('points.staff.unnamed')}
      </Text>
      <Text variant="small" color="textSecondary" selectable>
        {[member.phone, member.email, joined].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}
