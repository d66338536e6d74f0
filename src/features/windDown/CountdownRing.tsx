import type { ReactElement, ReactNode } from 'react';

import { ProgressRing } from '~/components/ProgressRing';

interface CountdownRingProps {
  /** 1 at the start of the countdown, 0 at its end. */
  remainingFraction: number;
  accessibilityLabel: string;
  children: ReactNode;
}

export function CountdownRing({
  remainingFraction,
  ...ringProps
}: CountdownRingProps): ReactElement {
  return (
    <ProgressRing
      progress={remainingFraction}
      size={260}
      strokeWidth={8}
      color="night"
      trackColor="onSkyFill"
      {...ringProps}
    />
  );
}
