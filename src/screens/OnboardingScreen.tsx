import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { HorizonLayout } from '~/components/HorizonLayout';
import { getOnboardingStep, ONBOARDING_STEPS } from '~/features/onboarding/onboardingSteps';
import { OnboardingToolbar } from '~/features/onboarding/OnboardingToolbar';
import { PermissionArtwork } from '~/features/onboarding/PermissionArtwork';
import { PermissionPrompt } from '~/features/onboarding/PermissionPrompt';
import { StepIndicator } from '~/features/onboarding/StepIndicator';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppContext } from '~/hooks/useAppContext';
import { durationsMs, spacing } from '~/theme/tokens';

const MIN_SWIPE_DISTANCE = 24;

export function OnboardingScreen(): ReactElement {
  const { store } = useAppContext();
  const [stepIndex, setStepIndex] = useState(0);
  const { dayPhase, celestialBody, overline, title, message, request } =
    getOnboardingStep(stepIndex);
  useAnnouncement(`${title}. ${message}`);

  function completeOnboarding(): void {
    store.setState({ hasCompletedOnboarding: true });
  }

  function showNextStep(): void {
    if (stepIndex === ONBOARDING_STEPS.length - 1) {
      completeOnboarding();
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  function showPreviousStep(): void {
    setStepIndex(Math.max(0, stepIndex - 1));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }) => (translationX < 0 ? showNextStep() : showPreviousStep()));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.screen}>
        <HorizonLayout
          dayPhase={dayPhase}
          celestialBody={celestialBody}
          skyContent={
            <OnboardingToolbar
              onBack={stepIndex > 0 ? showPreviousStep : undefined}
              onSkip={request ? undefined : completeOnboarding}
            />
          }
        >
          <Animated.View
            key={title}
            entering={FadeIn.duration(durationsMs.long)}
            style={styles.text}
          >
            {request && <PermissionArtwork name={request.artworkName} />}
            <AppText variant="overline" color="sunlight">
              {overline}
            </AppText>
            <AppText variant="heading" color="onSky" role="heading">
              {title}
            </AppText>
            <AppText color="onSky">{message}</AppText>
          </Animated.View>
          <StepIndicator stepIndex={stepIndex} />
          {request ? (
            <PermissionPrompt key={stepIndex} request={request} onContinue={showNextStep} />
          ) : (
            <Button label="Continue" variant="primaryOnSky" onPress={showNextStep} />
          )}
        </HorizonLayout>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  text: { gap: spacing.xs, paddingTop: spacing.xs },
});
