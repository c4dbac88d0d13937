import { defineStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Button, type ButtonProps } from './Button';

/** The primary action of a tab, over the bottom right corner of its list. */
export function FloatingButton({ icon = 'plus', ...buttonProps }: ButtonProps) {
  const styles = useStyles();
  return <Button {...buttonProps} icon={icon} style={styles.button} />;
}

const useStyles = defineStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingLeft: spacing.lg,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
