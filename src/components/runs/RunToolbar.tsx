import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { CancelRunSheet } from './CancelRunSheet';
import { getRunNoun } from './runText';
import { useRunMenu } from './useRunMenu';
import { useRunSharing } from './useRunSharing';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface RunToolbarProps {
  run: RunDetail;
  topInset: number;
  /** The buttons float over the map. Once it has scrolled away they become a header. */
  isOverMap: boolean;
}

export function RunToolbar({ run, topInset, isOverMap }: RunToolbarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  const { shareRun } = useRunSharing(run);
  const showRunMenu = useRunMenu(run, () => setIsCancelSheetVisible(true));
  const variant = isOverMap ? 'floating' : 'plain';

  return (
    <View
      style={[
        layout.row,
        styles.toolbar,
        !isOverMap && styles.opaque,
        { paddingTop: topInset + spacing.sm },
      ]}
    >
      <IconButton
        icon="chevron-left"
        label="Back"
        variant={variant}
        onPress={navigation.goBack}
      />
      <AppText variant="section" numberOfLines={1} style={layout.fill}>
        {isOverMap ? null : run.title}
      </AppText>
      <IconButton
        icon="share-variant-outline"
        label={`Share ${getRunNoun(run)}`}
        variant={variant}
        onPress={shareRun}
      />
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        variant={variant}
        onPress={showRunMenu}
      />
      <CancelRunSheet
        run={run}
        isVisible={isCancelSheetVisible}
        onClose={() => setIsCancelSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
