import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../components/StatusBadge';
import type { PromoPhase } from '../../../domain/promos/promo';
import type { Tone } from '../../../utils/theme';

const TONES: Record<PromoPhase, Tone> = { draft: 'warning', scheduled: 'info', live: 'success', ended: 'neutral' };

export function PhaseBadge({ phase }: { phase: PromoPhase }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`promos.phase.${phase}`)} tone={TONES[phase]} />;
}
