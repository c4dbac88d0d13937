import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { FieldScrollView } from './FieldScrollView';

const SLIDE_DISTANCE = 80;
const CLOSING_DRAG_DISTANCE = 80;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  headerAction?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Takes the full height, so that changing content does not move the sheet. */
  isTall?: boolean;
}

/** The scrim and the panel that Sheet and the dialogs share. Dragging its header down closes it. */
export function SheetPanel({
  title,
  onClose,
  headerAction,
  footer,
  isTall = false,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const dragStartYRef = useRef(0);

  const slideToRest = useCallback(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [offset, isMotionReduced]);
  useEffect(slideToRest, [slideToRest]);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(nativeEvent.pageY - dragStartYRef.current, 0);
  }

  function handleDragEnd(event: GestureResponderEvent): void {
    // onClose can leave the sheet open, so the panel returns in either case.
    slideToRest();
    if (getDragDistance(event) >= CLOSING_DRAG_DISTANCE) {
      onClose();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the panel does not keep it above the keyboard.
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onClose}
        style={[
          !isTall && layout.fill,
          { minHeight: insets.top + sizes.touchTarget },
        ]}
      />
      <Animated.View
        style={[
          styles.panel,
          isTall && layout.fill,
          {
            paddingBottom: insets.bottom + spacing.lg,
            transform: [{ translateY: offset }],
          },
        ]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => {
            dragStartYRef.current = nativeEvent.pageY;
          }}
          onResponderMove={event => offset.setValue(getDragDistance(event))}
          onResponderRelease={handleDragEnd}
          onResponderTerminate={slideToRest}
        >
          <View style={styles.handle} />
          <View style={[layout.row, layout.screenPadding, styles.header]}>
            <AppText variant="figure" role="heading" style={styles.title}>
              {title}
            </AppText>
            {headerAction}
          </View>
        </View>
        <FieldScrollView contentContainerStyle={styles.content}>
          {children}
        </FieldScrollView>
        {footer && <View style={[layout.stack, styles.footer]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  header: { minHeight: sizes.button },
  title: { flex: 1, paddingVertical: spacing.md },
  content: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    gap: spacing.md,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
