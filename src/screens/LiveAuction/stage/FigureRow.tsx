import { View } from 'react-native';
import { AppText } from '../../../components/Text/AppText';

export interface Figure {
  label: string;
  value: string;
}

export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} className="grow">
          <AppText variant="displayMedium">{value}</AppText>
          <AppText variant="label" tone="textSubtle">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
