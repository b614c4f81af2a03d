import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Card';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive rows together look like a RowGroup. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-4',
        // Overlaps the previous row, because a list can leave a gap of a pixel between two rows.
        isFirst ? 'rounded-t-card border-t' : '-mt-px pt-px',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
