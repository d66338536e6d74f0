import { z } from 'zod';

export const EXERCISES = ['squat', 'jumpingJack', 'pushUp'] as const;
export type Exercise = (typeof EXERCISES)[number];

export const MISSION_TYPES = [...EXERCISES, 'waterPhoto'] as const;
export const missionTypeSchema = z.enum(MISSION_TYPES);
export type MissionType = z.infer<typeof missionTypeSchema>;

export const MIN_REP_TARGET = 5;
export const MAX_REP_TARGET = 50;
export const DEFAULT_REP_TARGET = 15;
export const repTargetSchema = z.int().min(MIN_REP_TARGET).max(MAX_REP_TARGET);

export interface Mission {
  missionType: MissionType;
  repTarget: number;
}

/** The mission being performed and its counted reps; 0 for a water photo and in hold mode. */
export interface MissionAttempt {
  missionType: MissionType;
  repsDone: number;
}
