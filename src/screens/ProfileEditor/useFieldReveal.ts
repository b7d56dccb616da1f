import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { SPACING } from '../../ui/tokens';

interface FieldReveal {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the field's wrapper, which must be a direct child of the scroll view. */
  handleFieldLayout(event: LayoutChangeEvent): void;
  revealField(): void;
}

/** Scrolls a field to the top of its scroll view, on request and whenever the keyboard opens. */
export function useFieldReveal(): FieldReveal {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldTopRef = useRef(0);
  const revealField = useCallback(() => {
    scrollViewRef.current?.scrollTo({ y: fieldTopRef.current - SPACING.xs });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, [revealField]);

  return {
    scrollViewRef,
    handleFieldLayout(event) {
      fieldTopRef.current = event.nativeEvent.layout.y;
    },
    revealField,
  };
}
