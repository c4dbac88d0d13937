import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import {
  ScrollView,
  type HostInstance,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '../../styles/tokens';

const FIELD_MARGIN = spacing.lg;

interface FieldState {
  isInvalid: boolean;
  isFocused: boolean;
}

/** Window coordinates. */
interface VerticalBounds {
  top: number;
  bottom: number;
}

const FieldStatesContext = createContext<Map<View, FieldState> | null>(null);

/** Returns the ref for a field's view, which the surrounding FieldScrollView can then scroll to. */
export function useFieldRegistration({
  isInvalid,
  isFocused,
}: FieldState): RefObject<View | null> {
  const fieldStates = useContext(FieldStatesContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (view === null) {
      return undefined;
    }
    fieldStates?.set(view, { isInvalid, isFocused });
    return () => {
      fieldStates?.delete(view);
    };
  }, [fieldStates, isInvalid, isFocused]);
  return viewRef;
}

function measureBounds(view: HostInstance): Promise<VerticalBounds> {
  return new Promise(resolve =>
    view.measureInWindow((_x, y, _width, height) =>
      resolve({ top: y, bottom: y + height }),
    ),
  );
}

/** Returns the shortest scroll that shows field. If it does not fit, its top stays in view. */
export function computeScrollDistance(
  field: VerticalBounds,
  viewport: VerticalBounds,
): number {
  const distanceToTop = field.top - FIELD_MARGIN - viewport.top;
  const distanceToBottom = field.bottom + FIELD_MARGIN - viewport.bottom;
  return Math.min(distanceToTop, Math.max(distanceToBottom, 0));
}

export interface FieldScrollViewProps extends ScrollViewProps {
  /**
   * Each increase scrolls to the first invalid field. If that can be a picker or chips, the form
   * needs shouldFocusError: false, or the keyboard opens for a later text field and scrolls there.
   */
  submitCount?: number;
  ref?: Ref<ScrollView>;
}

/** Keeps the focused field in view when the keyboard opens, and shows errors after a submit. */
export function FieldScrollView({
  submitCount = 0,
  ref,
  onLayout,
  onScroll,
  ...scrollViewProps
}: FieldScrollViewProps) {
  const [fieldStates] = useState(() => new Map<View, FieldState>());
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current!, []);

  async function scrollToFirstField(flag: keyof FieldState): Promise<void> {
    const scrollView = scrollViewRef.current;
    const viewportView = scrollView?.getNativeScrollRef();
    const fieldViews = [...fieldStates]
      .filter(([, state]) => state[flag])
      .map(([view]) => view);
    if (!scrollView || !viewportView || fieldViews.length === 0) {
      return;
    }
    const [viewport, ...fields] = await Promise.all(
      [viewportView, ...fieldViews].map(measureBounds),
    );
    const [firstField] = fields.sort((left, right) => left.top - right.top);
    const distance = computeScrollDistance(firstField, viewport);
    if (distance !== 0) {
      scrollView.scrollTo({ y: Math.max(offsetRef.current + distance, 0) });
    }
  }

  const showFirstError = useEffectEvent(() => scrollToFirstField('isInvalid'));
  useEffect(() => {
    if (submitCount > 0) {
      showFirstError();
    }
  }, [submitCount]);

  return (
    <FieldStatesContext value={fieldStates}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...scrollViewProps}
        ref={scrollViewRef}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={event => {
          // The keyboard shrinks this view, and iOS does not scroll to a multiline input.
          scrollToFirstField('isFocused');
          onLayout?.(event);
        }}
      />
    </FieldStatesContext>
  );
}
