import { parseCalendarDate, parseTimeOfDay, toCalendarDate, toTimeOfDay } from '@domain/dates';
import { Button } from '@ui/shared/components/Button';
import { Sheet } from '@ui/shared/components/Sheet';
import type { DateTimePickerProps } from '@ui/shared/context/NativeViewsContext';
import { radii, spacing, useTheme } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';

function PickerContent({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps): ReactNode {
  const { colors } = useTheme();
  const isTime = mode === 'time';
  const [text, setText] = useState(
    isTime ? toTimeOfDay(initialValue) : toCalendarDate(initialValue),
  );
  return (
    <>
      <input
        type={isTime ? 'time' : 'date'}
        aria-label={title}
        value={text}
        min={minimumDate && toCalendarDate(minimumDate)}
        max={maximumDate && toCalendarDate(maximumDate)}
        style={{
          padding: spacing.md,
          border: 0,
          borderRadius: radii.control,
          font: '18px system-ui',
          color: colors.text,
          background: colors.surfaceRaised,
        }}
        onChange={event => setText(event.target.value)}
      />
      <Button
        label="Done"
        isDisabled={text === ''}
        onPress={() => onConfirm(isTime ? parseTimeOfDay(text) : parseCalendarDate(text))}
      />
    </>
  );
}

/** Stands in for the platform's picker with the browser's. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      isContentDraggable={false}
      onClose={props.onClose}
    >
      <PickerContent {...props} />
    </Sheet>
  );
}
