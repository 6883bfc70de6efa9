import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../IconButton';
import { SharpLayer } from './SharpLayer';
import { centerOn, confine, contentPointAt, fitInto, zoomAt, type Pose } from './viewport';
import type { ZoomViewProps } from './zoomTypes';

const WHOLE: Pose = { scale: 1, x: 0, y: 0 };
const STEP = 2;

export function ZoomSurface({ aspectRatio, children, drawPart, maxScale = 6, focus, onTap }: ZoomViewProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const surface = useRef<View>(null);
  const [view, setView] = useState({ width: 0, height: 0 });
  const stage = useMemo(() => ({ view, content: fitInto(view, aspectRatio), maxScale }), [view, aspectRatio, maxScale]);
  const pose = useSharedValue({ ...WHOLE });
  const glideTo = (target: Pose) => pose.set(withTiming({ ...target }));
  const zoomMiddle = (factor: number) => glideTo(zoomAt(pose.get(), factor, view.width / 2, view.height / 2, stage));

  const { x = 0.5, y = 0.5, scale = 1 } = focus ?? {};
  useEffect(() => pose.set(withTiming({ ...centerOn(x, y, scale, stage) })), [pose, x, y, scale, stage]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      pose.set(zoomAt(pose.get(), Math.exp(-event.deltaY / 300), event.clientX - left, event.clientY - top, stage));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [pose, stage]);

  const pinch = Gesture.Pinch().onChange(event => pose.set(zoomAt(pose.get(), event.scaleChange, event.focalX, event.focalY, stage)));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(event => {
      const now = pose.get();
      pose.set(confine({ scale: now.scale, x: now.x + event.changeX, y: now.y + event.changeY }, stage));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(24)
    .onStart(event => glideTo(pose.get().scale > STEP ? WHOLE : zoomAt(pose.get(), STEP * 1.25, event.x, event.y, stage)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(event => onTap?.(contentPointAt(pose.get(), event.x, event.y, stage)));

  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: pose.value.x }, { translateY: pose.value.y }, { scale: pose.value.scale }],
  }));

  return (
    <GestureHandlerRootView style={styles.root}>
      <View ref={surface} style={styles.root} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setView(layout)}>
        <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}>
          <View collapsable={false} style={styles.surface}>
            <Animated.View style={[styles.content, stage.content, transform]}>
              {children}
              {drawPart && <SharpLayer pose={pose} stage={stage} draw={drawPart} />}
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <View style={styles.buttons}>
        <IconButton isRaised icon="add" label={t('common.zoom.in')} onPress={() => zoomMiddle(STEP)} />
        <IconButton isRaised icon="remove" label={t('common.zoom.out')} onPress={() => zoomMiddle(1 / STEP)} />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  root: { flex: 1 },
  surface: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  buttons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.sm },
}));
