import { SPACING } from '@/theme/layout';
import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import { View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** The content of a scroll view, which it scrolls to the first invalid field after a submit. */
export function ErrorScrollArea({ scrollRef, style, children }: Props): ReactNode {
  const contentRef = useRef<View>(null);
  const isScheduledRef = useRef(false);

  // Fields call it in layout order, so the first call of a frame wins.
  function revealField(field: View): void {
    if (isScheduledRef.current) return;
    isScheduledRef.current = true;
    requestAnimationFrame(() => {
      isScheduledRef.current = false;
      if (contentRef.current)
        field.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: top - SPACING.sm }),
        );
    });
  }

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
    </View>
  );
}

/** Returns the ref for a field's view, which is scrolled into view if a submit leaves it invalid. */
export function useRevealOnError(isInvalid: boolean): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  // The context is `null` for a field outside a form.
  const submitCount = (useFormContext() as UseFormReturn | null)?.formState.submitCount;
  const handleSubmitEnd = useEffectEvent(() => {
    if (isInvalid && fieldRef.current) revealField?.(fieldRef.current);
  });
  useEffect(() => handleSubmitEnd(), [submitCount]);
  return fieldRef;
}
