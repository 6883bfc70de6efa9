import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * For a TextInput. In an overlay, a value that is kept outside arrives one render after the keystroke. In between, React Native would
 * put the old text back, which moves the caret and ends the keyboard's word. So the typed text stands in for that one render.
 */
export function useTypedText({ value, onChangeText }: Pick<TextInputProps, 'value' | 'onChangeText'>) {
  const [typed, setTyped] = useState<string | null>(null);
  useLayoutEffect(() => setTyped(null), [typed]);
  return {
    value: typed ?? value,
    onChangeText(text: string) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}
