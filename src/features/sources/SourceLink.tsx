import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { PressableScale } from '~/components/PressableScale';
import { formatCitation } from '~/domain/source';
import type { RootNavigation } from '~/navigation/routeTypes';
import { sizes } from '~/theme/tokens';

import { getSource } from './sourceCatalog';

/** The citation beside a research figure. Opens the source in a sheet. */
export function SourceLink({ sourceId }: { sourceId: string }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const citation = formatCitation(getSource(sourceId));
  return (
    <PressableScale
      role="link"
      aria-label={`Source: ${citation}`}
      onPress={() => navigation.navigate('SourceDetail', { sourceId })}
      style={styles.link}
    >
      <Icon name="book-outline" size={15} color="accent" />
      <AppText variant="footnoteStrong" color="accent" style={styles.citation}>
        {citation}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  citation: { flexShrink: 1, textDecorationLine: 'underline' },
});
