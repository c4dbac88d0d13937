import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { opacities, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row, inside its touch target. */
  trailing?: ReactNode;
  /** A separate control after the row. */
  action?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  action,
  onPress,
  isDisabled = false,
}: ListRowProps) {
  const chevron = onPress && !action && (
    <Icon name="chevron-right" color="onSurfaceVariant" />
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} />)}
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  const rowStyle = [layout.wideRow, styles.row, isDisabled && styles.disabled];
  return (
    <View style={layout.row}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={() => onPress()}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: 52, paddingVertical: spacing.xs + 2 },
  disabled: { opacity: opacities.disabled },
});
