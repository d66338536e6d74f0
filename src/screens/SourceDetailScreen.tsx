import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '~/components/AppText';
import { ListGroup } from '~/components/ListGroup';
import { SectionLabel } from '~/components/SectionLabel';
import { SkyHeader } from '~/components/SkyHeader';
import { TextButton } from '~/components/TextButton';
import { getSource } from '~/features/sources/sourceCatalog';
import { listReferenceFields, SOURCE_HEADERS } from '~/features/sources/sourcePresentation';
import type { RootScreenProps } from '~/navigation/routeTypes';
import { columnStyle, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

export function SourceDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SourceDetail'>): ReactElement {
  const styles = useStyles();
  const source = getSource(route.params.sourceId);
  return (
    <SafeAreaView style={styles.sheet}>
      <View style={styles.toolbar}>
        <AppText variant="cardTitle" role="heading">
          Source
        </AppText>
        <TextButton label="Done" onPress={navigation.goBack} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <ListGroup>
          <SkyHeader {...SOURCE_HEADERS[source.dayPhase]} />
          <AppText selectable style={styles.claim}>
            {source.claim}
          </AppText>
        </ListGroup>
        <SectionLabel>The paper</SectionLabel>
        <ListGroup>
          {listReferenceFields(source).map(({ label, value }) => (
            <View key={label} accessible style={styles.field}>
              <AppText variant="footnote" color="textMuted">
                {label}
              </AppText>
              <AppText variant="secondary" selectable>
                {value}
              </AppText>
            </View>
          ))}
        </ListGroup>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    ...columnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  content: { ...columnStyle, gap: spacing.sm, paddingBottom: spacing.xl },
  claim: { padding: spacing.md },
  field: { gap: 2, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
}));
