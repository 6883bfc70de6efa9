import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { useQrCamera } from '../../../hooks/vouchers/useQrCamera';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Reports the code in view, again and again. Mounting it asks for the camera. */
export function QrScanner({ onScan, isBusy }: { onScan: (code: string) => void; isBusy: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, start, fail } = useQrCamera();
  // On the web expo-camera keeps calling the first handler that it was given.
  const latest = useRef(onScan);
  useEffect(() => {
    latest.current = onScan;
  });

  if (status !== 'starting' && status !== 'ready') {
    const action =
      status === 'blocked' && Platform.OS !== 'web'
        ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
        : { label: t('common.retry'), onPress: start };
    return <Banner tone="neutral" icon="no-photography" message={t('vouchers.redeem.noCamera')} action={action} />;
  }
  return (
    <View accessible role="img" aria-label={t('vouchers.redeem.aim')} style={styles.window}>
      {status === 'ready' && (
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => latest.current(data)}
          onMountError={fail}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.guide}>{(isBusy || status === 'starting') && <ActivityIndicator size="large" color={colors.white} />}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  window: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.black,
  },
  guide: { width: 210, height: 210, justifyContent: 'center', borderWidth: 3, borderColor: colors.white, borderRadius: radius.card },
}));
