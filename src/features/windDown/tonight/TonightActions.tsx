import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { EqualColumns } from '~/components/EqualColumns';
import { useAppContext } from '~/hooks/useAppContext';
import type { RootNavigation } from '~/navigation/routeTypes';
import { spacing } from '~/theme/tokens';

import type { TonightPresentation } from './tonightPresentation';
import { discardRun, startRun } from '../run/runActions';

export function TonightActions({ tonight }: { tonight: TonightPresentation }): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation<RootNavigation>();

  function openRun(): void {
    startRun(context);
    navigation.navigate('WindDownRun');
  }

  function restartRun(): void {
    discardRun(context);
    openRun();
  }

  if (tonight.phase === 'open') {
    return <Button label="Start wind-down" variant="primaryOnSky" onPress={openRun} />;
  }
  if (tonight.phase === 'inProgress') {
    return (
      <EqualColumns>
        <Button label="Start over" variant="secondaryOnSky" onPress={restartRun} />
        <Button label="Continue" variant="primaryOnSky" onPress={openRun} />
      </EqualColumns>
    );
  }
  return (
    <View style={styles.practice}>
      <AppText variant="footnote" color="onSkyMuted" isCentered>
        {tonight.phase === 'done'
          ? 'Tonight is already recorded.'
          : `A wind-down counts from ${tonight.openingTime}.`}
      </AppText>
      <Button label="Try a practice run" variant="secondaryOnSky" onPress={openRun} />
    </View>
  );
}

const styles = StyleSheet.create({
  practice: { gap: spacing.xs, marginTop: spacing.sm },
});
