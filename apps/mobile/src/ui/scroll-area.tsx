import { useFocusEffect } from 'expo-router';
import {
  type ComponentRef,
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

type ViewInstance = ComponentRef<typeof View>;

const RevealContext = createContext<((target: ViewInstance) => void) | null>(null);

/** A screen's scrolling content. It returns to the top when `resetKey` changes, as at a form's next step. */
export function ScrollArea({ resetKey, children }: { resetKey: string; children: ReactNode }) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewInstance>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const isRevealing = useRef(false);

  useEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [resetKey]);

  const revealView = useCallback((target: ViewInstance) => {
    // Of several errors that appear together, only the first is scrolled to.
    if (isRevealing.current || !content.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => (isRevealing.current = false));
    target.measureLayout(content.current, (_left, top, _width, height) => {
      const visibleTop = top - viewport.current.top;
      if (visibleTop >= 0 && visibleTop + height <= viewport.current.height) return;
      scrollView.current?.scrollTo({ y: Math.max(top - viewport.current.height / 2, 0) });
    });
  }, []);

  // iOS does not scroll a multiline input clear of the keyboard and the footer.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const focusedInput = TextInput.State.currentlyFocusedInput();
        if (focusedInput) revealView(focusedInput);
      });
      return () => subscription.remove();
    }, [revealView]),
  );

  return (
    <ScrollView
      ref={scrollView}
      // Lets a hardware keyboard scroll a screen that has no control in it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
    >
      <View ref={content} collapsable={false} style={{ flexGrow: 1 }}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Returns a ref for a view that is scrolled into sight whenever `isActive` becomes true. */
export function useScrollIntoView(isActive: boolean) {
  const ref = useRef<ViewInstance>(null);
  const revealView = use(RevealContext);
  useEffect(() => {
    if (isActive && ref.current) revealView?.(ref.current);
  }, [isActive, revealView]);
  return ref;
}
