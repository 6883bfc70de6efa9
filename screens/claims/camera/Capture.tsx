import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useIsShown } from '../../../contexts/useIsShown';
import { useCapture } from '../../../hooks/claims/useCapture';
import { useProgramme } from '../../../hooks/programme/useProgramme';
import { ReaderDownload } from '../ReaderDownload';
import { CameraControls } from './CameraControls';
import { FramingGuide } from './FramingGuide';
import { NoCamera } from './NoCamera';
import { Viewfinder } from './Viewfinder';
import type { CameraState, Shutter } from './viewfinderTypes';

interface CaptureProps {
  readerDownload: number | null;
  /** During a retake: goes back to the form. */
  onKeepPhoto?: () => void;
  /** Takes a photo that is not for a claim. */
  onPicture?: (uri: string) => Promise<void>;
}

const STARTING: CameraState = { status: 'starting' };

export function Capture({ readerDownload, onKeepPhoto, onPicture }: CaptureProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDemo } = useProgramme();
  const isShown = useIsShown();
  const { busyWith, error, fromCamera, fromGallery, fromSample } = useCapture(onPicture);
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraState>(STARTING);
  const [visit, setVisit] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status } = camera;
  const isOff = status === 'denied' || status === 'blocked' || status === 'unavailable';

  useEffect(() => {
    if (!isShown) setIsTorchOn(false);
  }, [isShown]);

  const extras = (
    <Stack gap="sm">
      <ErrorBanner error={error} />
      {onKeepPhoto && (
        <Button variant="secondary" icon="undo" label={t('claims.camera.keepPhoto')} onPress={onKeepPhoto} style={styles.pill} />
      )}
      {isDemo && !onKeepPhoto && !onPicture && (
        <Button
          variant="accent"
          size="small"
          icon="receipt-long"
          label={t('claims.camera.sample')}
          isLoading={busyWith === 'sample'}
          onPress={fromSample}
          style={styles.pill}
        />
      )}
    </Stack>
  );

  // The viewfinder stays mounted while the camera is off, to notice a permission given in Settings.
  return (
    <>
      <View style={[styles.camera, isOff && styles.hidden]}>
        <Stack grow style={styles.stage}>
          {isShown && <Viewfinder key={visit} ref={shutter} isTorchOn={isTorchOn} onState={setCamera} />}
          <View style={styles.hint}>
            <Text variant="label" color="white" align="center">
              {t('claims.camera.guide')}
            </Text>
            {readerDownload !== null && <ReaderDownload progress={readerDownload} isOverPicture />}
          </View>
          <FramingGuide />
          {!isOff && extras}
        </Stack>
        <CameraControls
          isReady={status === 'ready'}
          isBusy={busyWith !== null}
          torch={status === 'ready' && camera.hasTorch ? { isOn: isTorchOn, toggle: () => setIsTorchOn(!isTorchOn) } : null}
          onGallery={fromGallery}
          onShutter={() => shutter.current && fromCamera(shutter.current.capture)}
        />
      </View>
      {isOff && (
        <NoCamera status={status} isBusy={busyWith === 'gallery'} onGallery={fromGallery} onTryAgain={() => setVisit(visit + 1)}>
          {extras}
        </NoCamera>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  camera: { flex: 1, backgroundColor: colors.black },
  hidden: { display: 'none' },
  stage: { padding: spacing.md, overflow: 'hidden' },
  hint: {
    alignSelf: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  pill: { alignSelf: 'center', borderRadius: radius.pill },
}));
