import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { Icon } from '../../src/components/common/Icon';
import type { Services } from '../../src/services';
import { lightPalette } from '../../src/styles/colors';
import { layout } from '../../src/styles/layout';
import { DevelopmentPanel } from './DevelopmentPanel';

interface DevelopmentAppProps {
  services: Services;
}

/** The app, with a handle on its left edge that opens the dev panel. */
export function DevelopmentApp({ services }: DevelopmentAppProps) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  function restartApp(): void {
    setIsPanelOpen(false);
    setRestartCount(restartCount + 1);
  }

  return (
    <View style={layout.fill}>
      <App key={restartCount} services={services} />
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={12}
        onPress={() => setIsPanelOpen(true)}
        style={styles.handle}
      >
        <Icon name="wrench" size={12} color="background" />
      </Pressable>
      {isPanelOpen && (
        <DevelopmentPanel
          services={services}
          onClose={() => setIsPanelOpen(false)}
          onRestart={restartApp}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: lightPalette.onSurfaceVariant,
  },
});
