import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FullScreenModal } from '../common/FullScreenModal';
import { PickerField } from '../common/PickerField';
import { MeetingPointPicker } from './MeetingPointPicker';
import type { MeetingPoint, RunFormValues } from './formValues';

export function MeetingPointField() {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController<RunFormValues, 'meetingPoint'>({
    name: 'meetingPoint',
  });
  const route = useWatch<RunFormValues, 'route'>({ name: 'route' });
  const closePicker = () => setIsOpen(false);

  function handleConfirm(meetingPoint: MeetingPoint): void {
    field.onChange(meetingPoint);
    closePicker();
  }

  return (
    <>
      <PickerField
        label="Meeting point"
        icon="map-marker-outline"
        value={field.value?.label}
        placeholder="Choose on the map"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <FullScreenModal
        label="Meeting point"
        isVisible={isOpen}
        onClose={closePicker}
      >
        <MeetingPointPicker
          initialValue={field.value}
          routeLine={route?.snapshot.line}
          onConfirm={handleConfirm}
          onClose={closePicker}
        />
      </FullScreenModal>
    </>
  );
}
