import { useEffect } from 'react';
import type { DatePicker, DatePickerDialogProps } from '../../src/services/datePicker';

/** Confirms `time`, or the dialog's initial time, as soon as the dialog opens. */
export function createPresetDatePicker(time?: number): DatePicker {
  function PresetDialog({ initialTime, onConfirm }: DatePickerDialogProps) {
    useEffect(() => onConfirm(time ?? initialTime), [initialTime, onConfirm]);
    return null;
  }
  return { Dialog: PresetDialog };
}
