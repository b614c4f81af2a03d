import { format } from 'date-fns/format';
import { useRef, type CSSProperties } from 'react';
import { ActionButton } from '../../src/components/Button/ActionButton';
import { Sheet } from '../../src/components/Sheet/Sheet';
import type { DatePicker, DatePickerDialogProps } from '../../src/services/datePicker';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";
const INPUT_STYLE: CSSProperties = { colorScheme: 'dark', font: '17px system-ui', padding: 14 };

function BrowserDialog({
  title,
  initialTime,
  minTime,
  onConfirm,
  onCancel,
}: DatePickerDialogProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmTime() {
    const text = inputRef.current?.value;
    if (text) onConfirm(new Date(text).getTime());
    else onCancel();
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        type="datetime-local"
        aria-label={title}
        min={format(minTime, INPUT_FORMAT)}
        defaultValue={format(initialTime, INPUT_FORMAT)}
        style={INPUT_STYLE}
      />
      <ActionButton label="Confirm" onPress={confirmTime} />
    </Sheet>
  );
}

export const browserDatePicker: DatePicker = { Dialog: BrowserDialog };
