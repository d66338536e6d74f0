import type { ComponentProps } from 'react';

import type { Sky } from '~/components/Sky';
import { DEFAULT_BLOCK_CONFIG } from '~/domain/blockConfig';
import type { PermissionKind } from '~/domain/permission';
import type { DayPhase } from '~/theme/skies';

export type PermissionArtworkName = Exclude<PermissionKind, 'alarms'>;

export interface PermissionRequest {
  /** In prompt order. */
  kinds: PermissionKind[];
  actionLabel: string;
  artworkName: PermissionArtworkName;
}

interface OnboardingStep {
  dayPhase: DayPhase;
  celestialBody: ComponentProps<typeof Sky>['celestialBody'];
  overline: string;
  title: string;
  message: string;
  /** Absent on an introduction step. */
  request?: PermissionRequest;
}

const CORNER_CELESTIAL_BODY = { x: 0.87, y: 0.22, radius: 22 };

export const ONBOARDING_STEPS: readonly OnboardingStep[] = [
  {
    dayPhase: 'morning',
    celestialBody: { x: 0.5, y: 0.8, radius: 72, isRising: true },
    overline: 'Morning',
    title: 'Get up to turn it off',
    message: 'No snooze. Your alarm rings until you finish a mission, like a set of squats.',
  },
  {
    dayPhase: 'day',
    celestialBody: { x: 0.7, y: 0.44, radius: 48 },
    overline: 'Day',
    title: 'Earn your scroll',
    message: `The apps you choose stay shielded until you move. One check-in banks ${DEFAULT_BLOCK_CONFIG.minutesPerCheckIn} minutes.`,
  },
  {
    dayPhase: 'night',
    celestialBody: { x: 0.68, y: 0.42, radius: 44 },
    overline: 'Night',
    title: 'Put your phone to bed',
    message: 'Follow a short wind-down, then prove that your phone is put away.',
  },
  {
    dayPhase: 'morning',
    celestialBody: { x: 0.84, y: 0.86, radius: 34 },
    overline: 'Camera',
    title: 'Show that you’re up',
    message: 'The camera checks your mission. Nothing it sees is saved or sent.',
    request: { kinds: ['camera'], actionLabel: 'Allow camera', artworkName: 'camera' },
  },
  {
    dayPhase: 'day',
    celestialBody: CORNER_CELESTIAL_BODY,
    overline: 'Motion',
    title: 'Make every rep count',
    message: 'The motion sensor counts reps, and tells when your phone is face down.',
    request: { kinds: ['motion'], actionLabel: 'Allow motion', artworkName: 'motion' },
  },
  {
    dayPhase: 'night',
    celestialBody: CORNER_CELESTIAL_BODY,
    overline: 'Alarms and notifications',
    title: 'Ring when it’s locked',
    message: 'These wake you while Daymark is closed, and remind you to wind down.',
    request: {
      kinds: ['alarms', 'notifications'],
      actionLabel: 'Allow alarms and notifications',
      artworkName: 'notifications',
    },
  },
  {
    dayPhase: 'day',
    celestialBody: CORNER_CELESTIAL_BODY,
    overline: 'Screen Time',
    title: 'Make your blocks hold',
    message: 'Screen Time shields the apps you choose. Daymark can’t see what you do in them.',
    request: { kinds: ['screenTime'], actionLabel: 'Allow Screen Time', artworkName: 'screenTime' },
  },
];

export function getOnboardingStep(stepIndex: number): OnboardingStep {
  const step = ONBOARDING_STEPS[stepIndex];
  if (step === undefined) {
    throw new RangeError(`stepIndex must be an index of ONBOARDING_STEPS, got ${stepIndex}`);
  }
  return step;
}
