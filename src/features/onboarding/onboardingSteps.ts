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

export interface OnboardingStep {
  dayPhase: DayPhase;
  overline: string;
  title: string;
  message: string;
  /** Absent on an introduction step. */
  request?: PermissionRequest;
}

export const ONBOARDING_STEPS: readonly OnboardingStep[] = [
  {
    dayPhase: 'morning',
    overline: 'Morning',
    title: 'Get up to turn it off',
    message:
      'Your alarm rings until you finish a mission, like squats or a glass of water. There is no snooze.',
  },
  {
    dayPhase: 'day',
    overline: 'Day',
    title: 'Earn your scroll',
    message: `The apps you choose stay shielded until you move. One check-in banks ${DEFAULT_BLOCK_CONFIG.minutesPerCheckIn} minutes.`,
  },
  {
    dayPhase: 'night',
    overline: 'Night',
    title: 'Put your phone to bed',
    message:
      'A short wind-down ends with your phone on its charger, face down or in the room where it sleeps.',
  },
  {
    dayPhase: 'morning',
    overline: 'Camera',
    title: 'Show that you’re up',
    message:
      'The camera sees your mission being done. Nothing it sees is saved or leaves your iPhone.',
    request: { kinds: ['camera'], actionLabel: 'Allow camera', artworkName: 'camera' },
  },
  {
    dayPhase: 'day',
    overline: 'Motion',
    title: 'Make every rep count',
    message:
      'The motion sensor counts reps while you hold your phone, and can tell when it’s face down.',
    request: { kinds: ['motion'], actionLabel: 'Allow motion', artworkName: 'motion' },
  },
  {
    dayPhase: 'night',
    overline: 'Alarms and notifications',
    title: 'Ring when it’s locked',
    message: 'Daymark needs these to wake you while it’s closed, and to remind you to wind down.',
    request: {
      kinds: ['alarms', 'notifications'],
      actionLabel: 'Allow alarms and notifications',
      artworkName: 'notifications',
    },
  },
  {
    dayPhase: 'day',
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
