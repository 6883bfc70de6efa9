import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { CasePhoto } from './CasePhoto';

interface BesideExampleProps {
  imageKey: string | null;
  /** One photo for each known till. */
  exampleKeys: string[];
  style: StyleProp<ViewStyle>;
}

function Captioned({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <Stack grow gap="xs" role="group" aria-label={caption}>
      {children}
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
        {caption}
      </Text>
    </Stack>
  );
}

/** A claim's photo, and beside it what the tenant's till is known to print. */
export function BesideExample({ imageKey, exampleKeys, style }: BesideExampleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [turns, setTurns] = useState(0);
  const tills = exampleKeys.length;
  const index = turns % tills;
  return (
    <Row align="stretch" style={style}>
      <Captioned caption={t('tills.compare.claimed')}>
        <CasePhoto imageKey={imageKey} style={styles.photo} />
      </Captioned>
      <Captioned caption={tills > 1 ? t('tills.compare.knownOf', { number: index + 1, tills }) : t('tills.compare.known')}>
        <CasePhoto key={index} imageKey={exampleKeys[index] ?? null} hasShortcut={false} style={styles.photo} />
        {tills > 1 && (
          <IconButton
            isRaised
            icon="navigate-next"
            label={t('tills.compare.next')}
            onPress={() => setTurns(turns + 1)}
            style={styles.next}
          />
        )}
      </Captioned>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  photo: { flex: 1 },
  next: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
