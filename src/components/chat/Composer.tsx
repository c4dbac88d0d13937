import { useState, type PropsWithChildren } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { defineStyles, useAppTheme } from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  sizes,
  spacing,
  typography,
} from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { IconButton } from '../common/IconButton';

const COUNTER_THRESHOLD = 100;
const MAX_LINE_COUNT = 5;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2 - 1;

interface ComposerProps extends PropsWithChildren {
  placeholder: string;
  maxLength: number;
  autoFocus?: boolean;
  /** Returns whether text was accepted. Otherwise it stays in the field. */
  onSend: (text: string) => boolean;
}

/** The text field and the send button under a thread. children show above them. */
export function Composer({
  placeholder,
  maxLength,
  autoFocus,
  onSend,
  children,
}: ComposerProps) {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A multiline field keeps its grown height when code clears its text.
  const emptyHeight =
    sizes.touchTarget + (fontScale - 1) * typography.body.lineHeight;
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  // The server counts code points. TextInput's maxLength would cut pasted text silently.
  const remainingLength = maxLength - [...text].length;
  useDiscardGuard(text !== '');

  function handleSendPress(): void {
    if (onSend(text)) {
      setDraft('');
    }
  }

  return (
    <BottomBar>
      {children}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoFocus={autoFocus}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, draft === '' && { height: emptyHeight }]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={text === '' || remainingLength < 0}
          onPress={handleSendPress}
        />
      </View>
      {remainingLength < 0 && (
        <AppText role="alert" variant="secondary" color="error">
          {formatCount(-remainingLength, 'character')} too long
        </AppText>
      )}
      {remainingLength >= 0 && remainingLength <= COUNTER_THRESHOLD && (
        <AppText variant="secondary">
          {formatCount(remainingLength, 'character')} left
        </AppText>
      )}
    </BottomBar>
  );
}

const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_LINE_COUNT * typography.body.lineHeight + 2 * INPUT_PADDING,
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
