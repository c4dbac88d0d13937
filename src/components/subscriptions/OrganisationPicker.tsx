import { useState } from 'react';
import { View } from 'react-native';
import type { OrganisationReference } from '../../api/generated';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TextButton } from '../common/TextButton';
import { OrganisationLogo } from '../organisations/OrganisationLogo';

interface OrganisationPickerProps {
  organisations: OrganisationReference[];
  value: OrganisationReference;
  isDisabled: boolean;
  onChange: (organisationId: string) => void;
}

/** Names the organisation that a yearly plan is for, and offers the others if there are any. */
export function OrganisationPicker({
  organisations,
  value,
  isDisabled,
  onChange,
}: OrganisationPickerProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        leading={<OrganisationLogo organisation={value} />}
        title={value.name}
        subtitle="Covers all its managers"
        action={
          organisations.length > 1 && (
            <TextButton
              label="Change"
              accessibilityLabel="Change organisation"
              isDisabled={isDisabled}
              onPress={() => setIsSheetVisible(true)}
            />
          )
        }
      />
      <Sheet
        title="Who is the plan for?"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          {organisations.map(organisation => (
            <ListRow
              key={organisation.id}
              leading={<OrganisationLogo organisation={organisation} />}
              title={organisation.name}
              subtitle={organisation.townName}
              trailing={
                organisation.id === value.id ? (
                  <Icon name="check" color="accentForeground" />
                ) : null
              }
              onPress={() => {
                onChange(organisation.id);
                setIsSheetVisible(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
