/** Only browsers say when a keyboard has finished composing, and react-native-web does not pass it on. */

import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

export function useCompositionEnd(onEnd: (text: string) => void): RefObject<TextInput | null> {
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as unknown as HTMLTextAreaElement;
    const listener = (): void => onEnd(element.value);
    element.addEventListener('compositionend', listener);
    return () => element.removeEventListener('compositionend', listener);
  });
  return ref;
}
