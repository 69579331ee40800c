import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** iOS reports the keyboard before it moves; Android has only the later events. */
const VISIBILITY_EVENTS = [
  ['keyboardWillShow', true],
  ['keyboardDidShow', true],
  ['keyboardWillHide', false],
  ['keyboardDidHide', false],
] as const;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = VISIBILITY_EVENTS.map(([eventName, visibility]) =>
      Keyboard.addListener(eventName, () => setIsVisible(visibility)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
