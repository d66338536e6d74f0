import { z } from 'zod';

import { alarmSchema } from '~/domain/alarm';
import { blockConfigSchema, DEFAULT_BLOCK_CONFIG } from '~/domain/blockConfig';
import { checkpointSchema } from '~/domain/checkpoint';
import { ledgerEntrySchema } from '~/domain/earnLedger';
import { escapeUseSchema } from '~/domain/escapeUse';
import { nightEventSchema } from '~/domain/nightEvent';
import { usageSessionSchema } from '~/domain/usageSession';
import { missionProgressSchema, wakeEventSchema } from '~/domain/wakeEvent';
import { windDownSchema } from '~/domain/windDown';
import { windDownRunSchema } from '~/domain/windDownRun';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** A value that failed validation: its storage key and its original text. */
const quarantinedRecordSchema = z.object({ key: z.string(), json: z.string() });
export type QuarantinedRecord = z.infer<typeof quarantinedRecordSchema>;

/**
 * One storage key per property, in write order. Writing stops at the first failure, so each record
 * precedes the values that assume it is stored: a checkpoint never passes an unsaved event.
 */
export const storedDataSchema = z.object({
  /** True from the start of Erase all until its end, so that a launch can finish it. */
  isErasePending: z.boolean(),
  quarantine: z.array(quarantinedRecordSchema),
  wakeEvents: z.array(wakeEventSchema),
  nightEvents: z.array(nightEventSchema),
  earnLedger: z.array(ledgerEntrySchema),
  escapeUses: z.array(escapeUseSchema),
  alarms: z.array(alarmSchema),
  blockConfig: blockConfigSchema,
  usageSession: usageSessionSchema.nullable(),
  windDown: windDownSchema.nullable(),
  windDownRun: windDownRunSchema.nullable(),
  missionProgress: missionProgressSchema.nullable(),
  hasCompletedOnboarding: z.boolean(),
  /** The latest skipped wake event that the user was told about. */
  reportedSkipId: z.string().nullable(),
  /** The length of `quarantine` when the user last dismissed its notice. */
  reportedQuarantineCount: z.int().min(0),
  wakeCheckpoint: checkpointSchema.nullable(),
  nightCheckpoint: checkpointSchema.nullable(),
});
export type StoredData = z.infer<typeof storedDataSchema>;
export type StorageKey = keyof StoredData;

export const STORAGE_KEYS = storedDataSchema.keyof().options;

/** The value of each key that is absent from storage. */
export const DEFAULT_DATA: StoredData = {
  isErasePending: false,
  quarantine: [],
  wakeEvents: [],
  nightEvents: [],
  earnLedger: [],
  escapeUses: [],
  alarms: [],
  blockConfig: DEFAULT_BLOCK_CONFIG,
  usageSession: null,
  windDown: null,
  windDownRun: null,
  missionProgress: null,
  hasCompletedOnboarding: false,
  reportedSkipId: null,
  reportedQuarantineCount: 0,
  wakeCheckpoint: null,
  nightCheckpoint: null,
};
