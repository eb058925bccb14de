import { useRef } from 'react';
import { TextInput } from 'react-native';

// Leaves room for the hint or the error under the input.
const BOTTOM_CLEARANCE = 56;

/** Returns ScrollView props that keep the focused input visible when the keyboard shrinks it. */
export const useFocusedInputScroll = (scrollRef) => {
  const innerViewRef = useRef(null);
  const offsetRef = useRef(0);

  const onScroll = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };

  const onLayout = ({ nativeEvent: { layout: viewport } }) => {
    // The callback does not run for an input that is outside this ScrollView.
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(innerViewRef.current, (x, y, width, height) => {
      const minOffset = y + height + BOTTOM_CLEARANCE - viewport.height;
      if (minOffset > offsetRef.current) scrollRef.current.scrollTo({ y: minOffset });
    });
  };

  return { innerViewRef, onScroll, onLayout };
};
