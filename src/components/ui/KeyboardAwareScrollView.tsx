import {useEffect, useRef, type RefObject} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** The space in dp for an input's label above it, or its error below it. */
const INPUT_MARGIN = 32;

/** Scrolls to the focused input when the keyboard opens. iOS does not do that for a multiline input. */
export function KeyboardAwareScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  useEffect(() => {
    function scrollToInput(top: number, height: number) {
      const viewport = viewportRef.current;
      // An input that is taller than the viewport shows its top.
      const minOffset = Math.min(
        top + height + INPUT_MARGIN - viewport.height,
        top - INPUT_MARGIN,
      );
      if (viewport.offset < minOffset) {
        scrollViewRef.current?.scrollTo({y: minOffset});
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        // The callback runs only for an input inside this scroll view.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top, _width, height) => scrollToInput(top, height),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({nativeEvent}) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({nativeEvent}) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
