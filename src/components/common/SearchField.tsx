import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles, useAppTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus'
> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, isDark } = useAppTheme();
  return (
    <View style={[layout.row, styles.pill, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        {...inputProps}
        style={inputStyles.text}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  pill: {
    minHeight: sizes.touchTarget + 2,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
