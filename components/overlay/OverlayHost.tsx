import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Animated, BackHandler, KeyboardAvoidingView, StyleSheet, useAnimatedValue, View } from 'react-native';
import { useStore } from 'zustand';
import { type Layer, layers } from './layers';
import { lastPressed, moveReaderTo } from './readerFocus';

const FADE_MS = 150;

const covering = (isCovered: boolean) => ({ 'aria-hidden': isCovered, pointerEvents: isCovered ? 'none' : 'auto' }) as const;

function LayerView({ label, onClose, children, isTop }: Layer & { isTop: boolean }) {
  const opacity = useAnimatedValue(0);
  useEffect(() => Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start(), [opacity]);

  useEffect(() => {
    const opener = lastPressed.control;
    return () => {
      // An overlay that takes this one's place leads back to the same control.
      lastPressed.control = opener;
      moveReaderTo(opener.current);
    };
  }, []);

  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => (isTop ? BackHandler.addEventListener('hardwareBackPress', onBack).remove : undefined), [isTop]);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      accessibilityViewIsModal={isTop}
      onAccessibilityEscape={onClose}
      {...covering(!isTop)}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

/** Draws every overlay over the app, clear of the keyboard. Only the topmost can be touched or read out. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const open = useStore(layers);
  return (
    <>
      {/* Were it flattened until it is covered, the navigator's native views would move to a new parent each time. */}
      <View collapsable={false} {...covering(open.length > 0)} style={styles.fill}>
        {children}
      </View>
      {/* Always mounted, since it learns of the keyboard only as that opens. */}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <View pointerEvents="box-none" style={styles.fill}>
          {open.map(layer => (
            <LayerView key={layer.id} {...layer} isTop={layer === open.at(-1)} />
          ))}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
