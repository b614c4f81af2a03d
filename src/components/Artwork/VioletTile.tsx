import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VioletGradient } from './Gradients';

/** The rounded violet square behind the brand mark and a lot's initials. */
export function VioletTile({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <VioletGradient />
      <View className="flex-1 items-center justify-center">{children}</View>
    </View>
  );
}
