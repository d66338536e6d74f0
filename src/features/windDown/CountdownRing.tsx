import type { ReactElement, ReactNode } from 'react';

import { ProgressRing } from '~/components/ProgressRing';
import { useIsLargeText } from '~/hooks/useIsLargeText';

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
  const isLargeText = useIsLargeText();
  return (
    <ProgressRing
      progress={remainingFraction}
      size={isLargeText ? 310 : 260}
      strokeWidth={8}
      color="night"
      trackColor="onSkyFill"
      {...ringProps}
    />
  );
}
