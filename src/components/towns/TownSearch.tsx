import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useSearchTownsQuery, type TownSummary } from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';
import { RowSkeleton } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';

interface TownSearchProps extends PropsWithChildren {
  onSelect: (town: TownSummary) => void;
  autoFocus?: boolean;
}

export function formatTownArea(town: TownSummary): string {
  return town.region ? `${town.region}, ${town.country}` : town.country;
}

/** A town autocomplete for use in a sheet. children show while the search box is empty. */
export function TownSearch({ onSelect, autoFocus, children }: TownSearchProps) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const {
    data: towns,
    error,
    refetch,
  } = useSearchTownsQuery(query ? { query } : skipToken);

  function renderResults(): ReactNode {
    if (error) {
      return (
        <>
          <Notice tone="error" message={getErrorMessage(error)} />
          <TextButton label="Try again" onPress={refetch} />
        </>
      );
    }
    if (!towns) {
      return <RowSkeleton />;
    }
    if (towns.length === 0) {
      return (
        <AppText color="onSurfaceVariant">
          No town by that name. Check the spelling, or try a larger town nearby.
        </AppText>
      );
    }
    return (
      <View>
        {towns.map(town => (
          <ListRow
            key={town.id}
            icon="map-marker-outline"
            title={town.name}
            subtitle={formatTownArea(town)}
            trailing={null}
            onPress={() => onSelect(town)}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <SearchField
        placeholder="Search for a town"
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
      />
      {text.trim() ? renderResults() : children}
    </>
  );
}
