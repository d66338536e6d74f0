import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import type { LocalDate } from '~/domain/time';
import { summarizeWeek, type WeekSummary } from '~/domain/weekSummary';

import { useHistoryRecords } from './useHistoryRecords';

export function useWeekSummary(today: LocalDate): WeekSummary {
  const records = useHistoryRecords();
  return useMemo(() => summarizeWeek(records, parseISO(today)), [records, today]);
}
