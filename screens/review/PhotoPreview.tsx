import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { MediaImage } from '../../components/MediaImage';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../contexts/ThemeContext';
import { useScreenSize } from '../../contexts/useScreenSize';
import { CasePhoto } from './CasePhoto';

/** A receipt's photo where there is no room for controls. A tap enlarges it. */
export function PhotoPreview({ imageKey, title, style }: { imageKey: string | null; title: string; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { height } = useScreenSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={title} disabled={!imageKey} onPress={() => setIsEnlarged(true)} style={style}>
        <MediaImage isPrivate mediaKey={imageKey} contentFit="contain" fallbackIcon="hide-image" style={styles.photo} />
      </Touchable>
      <Sheet isOpen={isEnlarged} title={title} onClose={() => setIsEnlarged(false)}>
        <CasePhoto imageKey={imageKey} style={{ height: 0.7 * height }} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ radius }) => ({ photo: { flex: 1, borderRadius: radius.control } }));
