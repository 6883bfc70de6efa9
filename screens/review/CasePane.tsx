import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { useScreenSize } from '../../contexts/useScreenSize';
import { aliasSchema, type ClaimCase, type StaffReceipt } from '../../domain/claims/review';
import { useMall } from '../../hooks/malls/useMall';
import { useClaimCase } from '../../hooks/review/useReviewDesk';
import { useKnownExamples } from '../../hooks/tills/useTills';
import { BesideExample } from './BesideExample';
import { CaseFindings } from './CaseFindings';
import { CasePhoto } from './CasePhoto';
import { ClaimBadge } from './ClaimCard';
import { DecisionBar } from './DecisionBar';
import { RelatedClaims } from './RelatedClaims';

/** From this window width the photo stands beside the findings. */
const SIDE_BY_SIDE_WIDTH = 1180;

interface CasePaneProps {
  id: string;
  nextId?: string;
  onOpen: (id: string | null) => void;
  onDecided: (claim: StaffReceipt) => void;
}

function CaseTitle({ claim }: { claim: ClaimCase }) {
  const { t } = useTranslation();
  const format = useFormat();
  const sent = format.dateTime(claim.createdAt, useMall().zoneOf(claim.mallId));
  return (
    <Stack grow gap="none">
      <Row wrap justify="space-between" gap="xs">
        <Text variant="heading" role="heading" style={FITS}>
          {claim.tenantName}
        </Text>
        <ClaimBadge claim={claim} />
      </Row>
      <Text variant="small" color="textSecondary">
        {t('review.sent', { mall: claim.mallName, time: sent })}
      </Text>
    </Stack>
  );
}

export function CasePane({ id, nextId, onOpen, onDecided }: CasePaneProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fitsTwoPanes, width, height } = useScreenSize();
  const resource = useClaimCase(id, nextId);
  const [keepsAlias, setKeepsAlias] = useState(false);
  const claim = resource.data;
  const exampleKeys = useKnownExamples(claim);
  const mayKeepAlias = claim?.status === 'in_review' && !claim.isOwn && claim.reviewReasons.includes('tenant_mismatch');
  const alias = mayKeepAlias && !claim.headingTenantName ? aliasSchema.safeParse(claim.reading?.heading).data : undefined;
  const isSideBySide = width >= SIDE_BY_SIDE_WIDTH && claim !== undefined;

  const header = (
    <Row>
      {!fitsTwoPanes && <IconButton icon="close" label={t('review.backToList')} onPress={() => onOpen(null)} />}
      {claim && <CaseTitle claim={claim} />}
    </Row>
  );
  const footer = claim && <DecisionBar claim={claim} alias={keepsAlias ? alias : undefined} onDecided={onDecided} />;
  const frame = isSideBySide ? styles.photo : { height: 0.42 * height };
  const photo =
    claim &&
    (exampleKeys.length > 0 ? (
      <BesideExample imageKey={claim.imageKey} exampleKeys={exampleKeys} style={[frame, isSideBySide && styles.twoPhotos]} />
    ) : (
      <CasePhoto imageKey={claim.imageKey} style={frame} />
    ));
  const findings = (
    <ResourceView resource={resource}>
      {shown => (
        <>
          <CaseFindings claim={shown} alias={alias} keepsAlias={keepsAlias} onKeepAlias={setKeepsAlias} />
          <RelatedClaims claim={shown} onOpen={onOpen} />
        </>
      )}
    </ResourceView>
  );

  return (
    <Screen isFullWidth isFixed={isSideBySide} header={header} footer={footer} resource={resource}>
      {isSideBySide ? (
        <View style={styles.columns}>
          {photo}
          <ScrollView style={styles.findings} contentContainerStyle={styles.findingsContent}>
            {findings}
          </ScrollView>
        </View>
      ) : (
        <>
          {photo}
          {findings}
        </>
      )}
    </Screen>
  );
}

const FITS = { flexShrink: 1 };

const useStyles = makeStyles(({ spacing }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  photo: { flex: 1, marginVertical: spacing.md, marginLeft: spacing.md },
  twoPhotos: { flex: 2 },
  findings: { flex: 1.15 },
  findingsContent: { gap: spacing.md, padding: spacing.md },
}));
