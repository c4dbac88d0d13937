import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates, OrganisationPosition } from '../../api/generated';
import { FullScreenModal } from '../common/FullScreenModal';
import { PickerField } from '../common/PickerField';
import { TextButton } from '../common/TextButton';
import { MeetingPointPicker } from '../planRun/MeetingPointPicker';

const PICKER_TEXTS = {
  title: 'Pin on the map',
  instruction: 'Tap the map where runners find you.',
  label: 'Address',
  placeholder: 'Street and number',
  missingLabel: 'Enter the address, or name the spot.',
  confirmLabel: 'Use this pin',
};

interface PositionFieldProps {
  value: OrganisationPosition | null;
  townCentre: Coordinates | null;
  onChange: (position: OrganisationPosition | null) => void;
  error?: string;
}

export function PositionField({
  value,
  townCentre,
  onChange,
  error,
}: PositionFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function handleConfirm(position: OrganisationPosition): void {
    onChange(position);
    closePicker();
  }

  return (
    <View>
      <PickerField
        label="Pin on the map (optional)"
        hint="Discover shows you here, or else at the town’s centre."
        icon="map-marker-radius-outline"
        value={value?.label}
        placeholder="Choose on the map"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {value && (
        <View style={styles.removal}>
          <TextButton label="Remove pin" onPress={() => onChange(null)} />
        </View>
      )}
      <FullScreenModal
        label={PICKER_TEXTS.title}
        isVisible={isOpen}
        onClose={closePicker}
      >
        <MeetingPointPicker
          texts={PICKER_TEXTS}
          centre={townCentre}
          initialValue={value}
          onConfirm={handleConfirm}
          onClose={closePicker}
        />
      </FullScreenModal>
    </View>
  );
}

const styles = StyleSheet.create({ removal: { alignItems: 'flex-start' } });
