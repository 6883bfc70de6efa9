import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useScreenSize } from '../../contexts/useScreenSize';
import { CasePhoto } from './CasePhoto';
import { PhotoPreview } from './PhotoPreview';

interface BesideExampleProps {
  imageKey: string | null;
  /** One photo for each known till. */
  exampleKeys: string[];
  style: StyleProp<ViewStyle>;
}

interface HalfProps {
  imageKey: string | null;
  caption: string;
  hasShortcut: boolean;
  children?: ReactNode;
}

function Half({ imageKey, caption, hasShortcut, children }: HalfProps) {
  const styles = useStyles();
  const { isRoomy } = useScreenSize();
  return (
    <Stack grow gap="xs" role="group" aria-label={caption}>
      {isRoomy ? (
        <CasePhoto key={imageKey} imageKey={imageKey} hasShortcut={hasShortcut} style={styles.photo} />
      ) : (
        <PhotoPreview imageKey={imageKey} title={caption} style={styles.preview} />
      )}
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
  const { isRoomy } = useScreenSize();
  const [turns, setTurns] = useState(0);
  const tills = exampleKeys.length;
  const index = turns % tills;
  return (
    <Row align="stretch" style={isRoomy && style}>
      <Half imageKey={imageKey} caption={t('tills.compare.claimed')} hasShortcut />
      <Half
        imageKey={exampleKeys[index] ?? null}
        hasShortcut={false}
        caption={tills > 1 ? t('tills.compare.knownOf', { number: index + 1, tills }) : t('tills.compare.known')}
      >
        {tills > 1 && (
          <IconButton
            isRaised
            icon="navigate-next"
            label={t('tills.compare.next')}
            onPress={() => setTurns(turns + 1)}
            style={styles.next}
          />
        )}
      </Half>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  photo: { flex: 1 },
  preview: { aspectRatio: 3 / 4 },
  next: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
