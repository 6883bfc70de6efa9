import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';

interface CameraControlsProps {
  isReady: boolean;
  isBusy: boolean;
  /** Null where the camera has no torch. */
  torch: { isOn: boolean; toggle: () => void } | null;
  onGallery: () => void;
  onShutter: () => void;
}

function SideControl({ icon, label, ...touchable }: { icon: IconName; label: string } & TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchable} style={styles.side}>
      <Icon name={icon} color="white" size={28} />
      <Text variant="tag" color="white" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function CameraControls({ isReady, isBusy, torch, onGallery, onShutter }: CameraControlsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row justify="center" style={styles.bar}>
      <SideControl icon="photo-library" label={t('claims.camera.gallery')} disabled={isBusy} onPress={onGallery} />
      <Touchable aria-label={t('claims.camera.shutter')} disabled={!isReady || isBusy} onPress={onShutter} style={styles.ring}>
        <View style={[styles.shutter, !isReady && styles.dimmed]}>{isBusy && <ActivityIndicator aria-hidden color={colors.black} />}</View>
      </Touchable>
      {torch ? (
        <SideControl
          icon={torch.isOn ? 'flashlight-on' : 'flashlight-off'}
          label={t('claims.camera.torch')}
          role="switch"
          aria-checked={torch.isOn}
          onPress={torch.toggle}
        />
      ) : (
        <View style={styles.side} />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  bar: { paddingVertical: 12, paddingHorizontal: spacing.md, backgroundColor: colors.black },
  side: { flex: 1, maxWidth: 160, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  ring: { width: 72, height: 72, padding: spacing.xs, borderWidth: 3, borderColor: colors.white, borderRadius: radius.pill },
  shutter: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: colors.white },
  dimmed: { opacity: 0.4 },
}));
