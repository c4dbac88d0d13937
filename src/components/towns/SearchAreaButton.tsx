import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SearchAreaSheet } from './SearchAreaSheet';

export function SearchAreaButton() {
  const { params, originName } = useSearchArea();
  const { formatRadius } = useUnitFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = joinDetails(originName, formatRadius(params.radiusKm));
  return (
    <>
      <Touchable
        aria-label={`Search area: ${label}`}
        hitSlop={spacing.md}
        onPress={() => setIsOpen(true)}
        style={[layout.tightRow, styles.button]}
      >
        <Icon name="map-marker" size={16} color="accentForeground" />
        <AppText
          variant="label"
          color="accentForeground"
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} color="accentForeground" />
      </Touchable>
      <SearchAreaSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: 24 },
});
