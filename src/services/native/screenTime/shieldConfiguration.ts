import type { ShieldConfiguration } from 'react-native-device-activity';

import type { ShieldContent } from '~/services/blockEnforcer';
import { palettes } from '~/theme/colors';
import { skies } from '~/theme/skies';

/** UIBlurEffect.Style.dark. iOS draws `backgroundColor` over this material. */
const DARK_BLUR_STYLE = 2;

const APPEARANCE_BY_MODE = {
  earn: { background: skies.day.nearHill, symbolName: 'sun.max.fill' },
  hard: { background: skies.night.farHill, symbolName: 'lock.fill' },
};

/** Converts "#RRGGBB" to channels from 0 to 255. */
function toShieldColor(hexColor: string): ShieldConfiguration['backgroundColor'] {
  return {
    red: parseInt(hexColor.slice(1, 3), 16),
    green: parseInt(hexColor.slice(3, 5), 16),
    blue: parseInt(hexColor.slice(5, 7), 16),
  };
}

export function toShieldConfiguration({
  mode,
  title,
  message,
  buttonLabel,
}: ShieldContent): ShieldConfiguration {
  const { background, symbolName } = APPEARANCE_BY_MODE[mode];
  const { onSky, onSkyInverse, sunlight } = palettes.dark;
  return {
    backgroundBlurStyle: DARK_BLUR_STYLE,
    backgroundColor: toShieldColor(background),
    iconSystemName: symbolName,
    iconTint: toShieldColor(sunlight),
    title,
    titleColor: toShieldColor(onSky),
    subtitle: message,
    subtitleColor: toShieldColor(onSky),
    primaryButtonLabel: buttonLabel,
    primaryButtonLabelColor: toShieldColor(onSkyInverse),
    primaryButtonBackgroundColor: toShieldColor(onSky),
  };
}
