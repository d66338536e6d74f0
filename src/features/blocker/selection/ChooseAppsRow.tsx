import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useAppStore } from '~/hooks/useAppStore';

export function ChooseAppsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { appCount, categoryCount, websiteCount } = useAppStore((state) => state.blockConfig);
  return (
    <ListRow
      icon="apps"
      title="Choose apps"
      value={`${appCount + categoryCount + websiteCount} chosen`}
      onPress={onPress}
    />
  );
}
