import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { glowOpacities } from '../../theme/tokens';
import { RadialGlow } from '../Artwork/Gradients';

/** Has no padding of its own. */
export function Card({ className, ...props }: ViewProps) {
  return (
    <View className={clsx('rounded-card border border-border bg-surface', className)} {...props} />
  );
}

/** The floodlit card for the one thing on a screen that matters most. */
export function SpotlightCard({ className, children, ...props }: ViewProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-3xl border border-borderActive bg-surfaceRaised',
        className,
      )}
      {...props}
    >
      <RadialGlow centerX={15} centerY={0} radius={95} opacity={glowOpacities.spotlight} />
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
