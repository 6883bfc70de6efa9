import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Pose, visiblePart } from './viewport';
import type { SharpLayerProps } from './zoomTypes';

const REST_MS = 100;

/**
 * A phone draws an SVG into a bitmap of its laid-out size, which blurs when it is scaled, and would be too large to draw at the zoomed size.
 * So once the content rests, the part in view is drawn again over it, at the size that it has on the screen.
 */
export function SharpLayer({ pose, stage, draw }: SharpLayerProps) {
  const [resting, setResting] = useState<Pose | null>(null);
  const restAt = useMemo(() => debounce(setResting, REST_MS), []);
  useEffect(() => restAt.cancel, [restAt]);
  useAnimatedReaction(
    () => pose.value,
    now => scheduleOnRN(restAt, now)
  );
  if (!resting || resting.scale <= 1 || stage.content.width === 0) return null;

  const part = visiblePart(resting, stage);
  const { width, height } = stage.content;
  const placement = {
    width: part.width * width * resting.scale,
    height: part.height * height * resting.scale,
    // Unlike `left` and `top`, a translation is not rounded to pixels, which the zoom would magnify.
    transform: [{ translateX: part.x * width }, { translateY: part.y * height }, { scale: 1 / resting.scale }],
  };
  return (
    <View aria-hidden style={[styles.layer, placement]}>
      {draw(part)}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' } });
