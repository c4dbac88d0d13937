import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Divider } from '../common/Divider';
import { SectionHeader } from '../common/SectionHeader';
import { Surface } from '../common/Surface';

interface SettingsSectionProps extends PropsWithChildren {
  title?: string;
}

/** A card of rows with a divider between them. */
export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View style={layout.stack}>
      {title ? <SectionHeader title={title} /> : null}
      <Surface style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    gap: spacing.xs,
  },
});
