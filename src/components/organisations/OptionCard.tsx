import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Surface } from '../common/Surface';

interface OptionCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle: string;
  benefits: string[];
}

/** One way to get the right to publish. children are its state and its action. */
export function OptionCard({
  icon,
  title,
  subtitle,
  benefits,
  children,
}: OptionCardProps) {
  return (
    <Surface style={styles.card}>
      <View style={layout.wideRow}>
        <IconTile icon={icon} />
        <View style={layout.fill}>
          <AppText variant="itemTitle" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
      </View>
      <View style={layout.stack}>
        {benefits.map(benefit => (
          <View key={benefit} style={layout.row}>
            <Icon name="check" size={18} color="success" />
            <AppText style={layout.fill}>{benefit}</AppText>
          </View>
        ))}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
