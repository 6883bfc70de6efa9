import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { TillStanding } from '../../domain/claims/tillTeaching';
import { TillBadge } from './TillBadge';

/** Whether a tenant's till is known, from how many examples, and its share of automatic approvals. */
export function TillSummary({ standing }: { standing: TillStanding | undefined }) {
  const { t } = useTranslation();
  if (!standing) return null;
  const { knownTills, examples, claims, autoApproved } = standing;
  const facts = [
    knownTills > 0 && t('tills.examples', { count: examples }),
    claims > 0 && t('tills.automatic', { percent: Math.round((100 * autoApproved) / claims) }),
  ].filter(Boolean);
  return (
    <Row wrap gap="xs">
      <TillBadge {...standing} />
      {facts.length > 0 && (
        <Text variant="caption" color="textSecondary" style={FITS}>
          {facts.join(' · ')}
        </Text>
      )}
    </Row>
  );
}

const FITS = { flexShrink: 1 };
