import { format } from 'date-fns/format';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getGreeting(hour: number): string {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'Good evening';
  return hour < AFTERNOON_START_HOUR ? 'Good morning' : 'Good afternoon';
}

export function presentHomeHeader(now: Date): { title: string; subtitle: string } {
  return { title: getGreeting(now.getHours()), subtitle: format(now, 'EEEE d MMMM') };
}
