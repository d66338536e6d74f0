import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';

import { formatSkipMessage } from './wakePresentation';

export function SkipNotice(): ReactElement | null {
  const { store } = useAppContext();
  const event = useAppStore((state) => state.skippedWakeEvent);
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  if (event === null) return null;
  return (
    <Banner
      icon="flame-outline"
      title="Mission skipped"
      message={formatSkipMessage(event, is24HourClock)}
      action={{ label: 'Dismiss', onPress: () => store.setState({ skippedWakeEvent: null }) }}
    />
  );
}
