import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '~/components/FormSheet';
import { Icon } from '~/components/Icon';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionLabel } from '~/components/SectionLabel';
import type { ActivityPickerProps } from '~/services/deviceViews';

import {
  APP_BATCH,
  buildSelection,
  parseSelectionToken,
  type PickerItem,
  SAMPLE_APPS,
  SAMPLE_CATEGORIES,
} from '../sampleData/sampleApps';

export function FakeActivityPicker({ selectionToken, onClose }: ActivityPickerProps): ReactElement {
  const [names, setNames] = useState(parseSelectionToken(selectionToken));

  function renderRow({ name, icon }: PickerItem): ReactElement {
    const isSelected = names.includes(name);
    return (
      <ListRow
        key={name}
        role="checkbox"
        aria-checked={isSelected}
        icon={icon}
        title={name}
        accessory={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'inputBorder'}
          />
        }
        onPress={() =>
          setNames(isSelected ? names.filter((other) => other !== name) : [...names, name])
        }
      />
    );
  }

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <FormSheet
        title="Simulated picker"
        onCancel={() => onClose(null)}
        onSave={() => onClose(buildSelection(names))}
      >
        <SectionLabel>Categories</SectionLabel>
        <ListGroup>{SAMPLE_CATEGORIES.map(renderRow)}</ListGroup>
        <SectionLabel>Apps</SectionLabel>
        <ListGroup>{[...SAMPLE_APPS, APP_BATCH].map(renderRow)}</ListGroup>
      </FormSheet>
    </View>
  );
}
