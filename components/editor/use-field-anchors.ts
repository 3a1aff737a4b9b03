import { type ComponentRef, type RefObject, useRef } from "react";
import type { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

type ViewInstance = ComponentRef<typeof View>;

interface FieldAnchors<Field> {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that wraps the scroll view's content. */
  contentRef: RefObject<ViewInstance | null>;
  /** Returns the ref for the view that wraps `field`. */
  getAnchorRef: (field: Field) => (view: ViewInstance | null) => void;
  scrollToField: (field: Field) => void;
}

/** Lets a form bring a field into view. Positions are measured on demand, since the fields above it can resize. */
export function useFieldAnchors<Field>(): FieldAnchors<Field> {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const anchors = useRef(new Map<Field, ViewInstance | null>());
  const isMotionReduced = useReducedMotion();
  return {
    scrollViewRef,
    contentRef,
    getAnchorRef: (field) => (view) => void anchors.current.set(field, view),
    scrollToField(field) {
      if (contentRef.current !== null) {
        anchors.current
          .get(field)
          ?.measureLayout(contentRef.current, (_x, y) =>
            scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
          );
      }
    },
  };
}
