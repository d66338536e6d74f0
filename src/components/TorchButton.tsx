import type { ReactElement } from 'react';

import { sizes } from '~/theme/tokens';

import { IconButton } from './IconButton';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactElement {
  return (
    <IconButton
      icon="flashlight"
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      size={sizes.control}
      color={isOn ? 'onSkyInverse' : 'text'}
      fill={isOn ? 'sunlight' : 'surfaceMuted'}
      onPress={() => onChange(!isOn)}
    />
  );
}
