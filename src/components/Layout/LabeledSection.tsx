import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '../Text/SectionLabel';

export function LabeledSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2.5">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}
