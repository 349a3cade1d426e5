import {useEffect, useRef, type RefObject} from 'react';
import {Keyboard, TextInput, type ScrollView} from 'react-native';
import {SPACE} from '../theme/metrics';

// Leaves room for an error message under the field.
const FIELD_MARGIN = SPACE.xxl;

function scrollToFocusedField(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !viewport?.contains(field)) {
    return;
  }
  const hiddenHeight =
    field.getBoundingClientRect().bottom +
    FIELD_MARGIN -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView.scrollTo({y: viewport.scrollTop + hiddenHeight});
  }
}

/** Returns a ref for a scroll view, whose focused field stays above the keyboard. */
export function useFocusedFieldScroll(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current) {
        scrollToFocusedField(scrollViewRef.current);
      }
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
