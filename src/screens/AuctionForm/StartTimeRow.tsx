import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';
import { FieldError } from '../../components/Input/FieldError';
import { AppText } from '../../components/Text/AppText';
import { formatStartTime } from '../../components/Text/dateFormat';
import { useServerClock } from '../../hooks/useServerClock';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/tokens';
import type { AuctionFormApi } from './auctionFormValues';

export function StartTimeRow({ form }: { form: AuctionFormApi }) {
  const { datePicker } = useServices();
  const getServerNow = useServerClock();
  const { field, fieldState } = useController({ control: form.control, name: 'scheduledAt' });
  const [pickerOpenedAt, setPickerOpenedAt] = useState<number | null>(null);
  const timeText =
    field.value === null ? 'Not scheduled' : formatStartTime(field.value, getServerNow());

  function openPicker() {
    Keyboard.dismiss();
    setPickerOpenedAt(getServerNow());
  }

  function confirmTime(time: number) {
    setPickerOpenedAt(null);
    field.onChange(time);
  }

  return (
    <View>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={`Starts, ${timeText}`}
          onPress={openPicker}
          className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 active:opacity-70"
        >
          <Calendar size={20} color={colors.actionText} />
          <AppText>Starts</AppText>
          <AppText
            variant="bodyStrong"
            tone={field.value === null ? 'actionText' : 'text'}
            className="flex-1 text-right"
          >
            {timeText}
          </AppText>
        </Pressable>
        {field.value !== null && (
          <Pressable
            role="button"
            aria-label="Clear the start time"
            onPress={() => field.onChange(null)}
            className="-mr-3 h-11 w-11 items-center justify-center active:opacity-70"
          >
            <CircleX size={18} color={colors.textSubtle} />
          </Pressable>
        )}
      </View>
      {fieldState.error && (
        <View className="pb-3">
          <FieldError message={fieldState.error.message} />
        </View>
      )}
      {pickerOpenedAt !== null && (
        <datePicker.Dialog
          title="Scheduled start"
          initialTime={field.value ?? startOfHour(addHours(pickerOpenedAt, 2)).getTime()}
          minTime={pickerOpenedAt}
          onConfirm={confirmTime}
          onCancel={() => setPickerOpenedAt(null)}
        />
      )}
    </View>
  );
}
