import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '~/hooks/useServices';
import type { RootNavigation } from '~/navigation/routeTypes';

/** Opens the wind-down run when its reminder is tapped. */
export function useReminderNavigation(): void {
  const { reminders } = useServices();
  const navigation = useNavigation<RootNavigation>();
  useEffect(
    () => reminders.subscribeToTap(() => navigation.navigate('WindDownRun')),
    [navigation, reminders],
  );
}
