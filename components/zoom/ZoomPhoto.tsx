import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { MediaImage } from '../MediaImage';
import { ZoomView } from './ZoomView';

/** The photo's box before it is turned, such that afterwards it fills a parent of the turned shape. */
function turnedBox(aspectRatio: number, quarterTurns: number): ViewStyle {
  const stretch = quarterTurns % 2 === 1 ? aspectRatio : 1;
  const [width, height] = [100 * stretch, 100 / stretch];
  return {
    position: 'absolute',
    width: `${width}%`,
    height: `${height}%`,
    left: `${(100 - width) / 2}%`,
    top: `${(100 - height) / 2}%`,
    transform: [{ rotate: `${90 * quarterTurns}deg` }],
  };
}

/** A private photo at its full size, which fills its parent and can be zoomed. */
export function ZoomPhoto({ imageKey, label, quarterTurns = 0 }: { imageKey: string; label: string; quarterTurns?: number }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <ZoomView aspectRatio={quarterTurns % 2 === 1 ? 1 / aspectRatio : aspectRatio}>
      <MediaImage
        isPrivate
        mediaKey={imageKey}
        label={label}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={turnedBox(aspectRatio, quarterTurns)}
      />
    </ZoomView>
  );
}
