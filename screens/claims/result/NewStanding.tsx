import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import type { Receipt } from '../../../domain/claims/receipt';

/** The balance after an approved claim, and the tier that it reached. */
export function NewStanding({ receipt: { newBalance, tierGained } }: { receipt: Receipt }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { tiers } = useTheme();
  return (
    <>
      {tierGained && (
        <Card style={{ backgroundColor: tiers[tierGained] }}>
          <Row>
            <Icon name="workspace-premium" color="white" size={32} />
            <Text variant="heading" color="white" style={styles.news}>
              {t('claims.result.tierGained', { tier: t(`common.tier.${tierGained}`) })}
            </Text>
          </Row>
        </Card>
      )}
      {newBalance !== null && (
        <Card>
          <Row wrap justify="space-between">
            <Text color="textSecondary">{t('claims.result.newBalance')}</Text>
            <Text variant="title">{t('common.points', { count: newBalance })}</Text>
          </Row>
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({ news: { flex: 1 } }));
