import type * as ExpoBattery from 'expo-battery';

import type { Battery } from '~/services/battery';

import { toUnsubscribe } from './toUnsubscribe';

export function createNativeBattery(battery: typeof ExpoBattery): Battery {
  function isPluggedIn(state: ExpoBattery.BatteryState): boolean {
    return state === battery.BatteryState.CHARGING || state === battery.BatteryState.FULL;
  }

  return {
    isPluggedIn: async () => isPluggedIn(await battery.getBatteryStateAsync()),
    subscribe: (listener) =>
      toUnsubscribe(
        battery.addBatteryStateListener(({ batteryState }) => listener(isPluggedIn(batteryState))),
      ),
  };
}
