import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { ListRow } from '~/components/ListRow';
import { ALARM_SOUNDS, type AlarmSound } from '~/domain/alarm';
import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { useServices } from '~/hooks/useServices';
import { createThemedStyles } from '~/theme/useTheme';

const PREVIEW_DURATION_MS = 6000;

const SOUND_TEXT: Record<AlarmSound, { name: string; description: string }> = {
  sunrise: { name: 'Sunrise', description: 'Gentle' },
  marimba: { name: 'Marimba', description: 'Bright' },
  pulse: { name: 'Pulse', description: 'Insistent' },
  siren: { name: 'Siren', description: 'Harsh' },
};

interface SoundPickerProps {
  sound: AlarmSound;
  onChange: (sound: AlarmSound) => void;
}

/**
 * A list row that expands to the sounds. Selecting one previews it; selecting it again stops it.
 */
export function SoundPicker({ sound, onChange }: SoundPickerProps): ReactElement {
  const styles = useStyles();
  const { clock, soundPlayer } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [isExpanded, setIsExpanded] = useState(false);
  const [previewSound, setPreviewSound] = useState<AlarmSound | null>(null);
  if (previewSound !== null && !(isExpanded && isScreenVisible)) setPreviewSound(null);

  useEffect(() => {
    if (previewSound === null) return;
    const loop = soundPlayer.startLoop(previewSound);
    const cancelTimer = clock.setTimeout(() => setPreviewSound(null), PREVIEW_DURATION_MS);
    return () => {
      cancelTimer();
      loop.stop();
    };
  }, [clock, previewSound, soundPlayer]);

  function selectSound(option: AlarmSound): void {
    onChange(option);
    setPreviewSound(option === previewSound ? null : option);
  }

  return (
    <View>
      <ListRow
        title="Sound"
        value={SOUND_TEXT[sound].name}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="radiogroup" style={styles.options}>
          {ALARM_SOUNDS.map((option) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === sound}
              icon={option === previewSound ? 'stop-circle' : 'play-circle-outline'}
              title={SOUND_TEXT[option].name}
              value={SOUND_TEXT[option].description}
              accessory={
                option === sound ? (
                  <Icon name="checkmark-circle" color="accent" />
                ) : (
                  <Icon name="ellipse-outline" color="inputBorder" />
                )
              }
              onPress={() => selectSound(option)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { borderTopWidth: 1, borderTopColor: colors.border },
}));
