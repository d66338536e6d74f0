import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { findOpenNightDate } from '~/domain/nightEvent';
import { useAppContext } from '~/hooks/useAppContext';
import type { RootNavigation } from '~/navigation/routeTypes';

import { startRun } from './runActions';

/** Opens the run when the reminder is tapped, or the tab if there is no night left to complete. */
export function useReminderNavigation(): void {
  const context = useAppContext();
  const navigation = useNavigation<RootNavigation>();

  useEffect(() => {
    const { clock, reminders } = context.services;
    return reminders.subscribeToTap(() => {
      const { windDown, nightEvents } = context.store.getState();
      if (windDown === null || findOpenNightDate(windDown, nightEvents, clock.getNow()) === null) {
        navigation.popTo('Tabs', { screen: 'WindDown' });
      } else {
        startRun(context);
        navigation.navigate('WindDownRun', undefined, { pop: true });
      }
    });
  }, [context, navigation]);
}
