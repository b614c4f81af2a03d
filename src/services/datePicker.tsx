import type { ComponentType } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import { colors } from '../theme/tokens';

/** Times are milliseconds since the Unix epoch. */
export interface DatePickerDialogProps {
  title: string;
  initialTime: number;
  minTime: number;
  onConfirm(time: number): void;
  onCancel(): void;
}

export interface DatePicker {
  /** A dialog for a date and a time, which is open while it is mounted. */
  Dialog: ComponentType<DatePickerDialogProps>;
}

function NativeDialog({ title, initialTime, minTime, onConfirm, onCancel }: DatePickerDialogProps) {
  return (
    <NativeDatePicker
      modal
      open
      mode="datetime"
      theme="dark"
      buttonColor={colors.actionText}
      minuteInterval={5}
      title={title}
      date={new Date(initialTime)}
      minimumDate={new Date(minTime)}
      onConfirm={date => onConfirm(date.getTime())}
      onCancel={onCancel}
    />
  );
}

export const datePicker: DatePicker = { Dialog: NativeDialog };
