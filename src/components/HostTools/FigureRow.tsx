import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../Text/AppText';

export interface Figure {
  label: string;
  value: string;
}

interface FigureRowProps {
  artwork?: ReactNode;
  figures: Figure[];
}

export function FigureRow({ artwork, figures }: FigureRowProps) {
  return (
    <View className="flex-row items-center gap-4">
      {artwork}
      <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-2">
        {figures.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} className="grow">
            <AppText variant="displayMedium">{value}</AppText>
            <AppText variant="label" tone="textSubtle">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
