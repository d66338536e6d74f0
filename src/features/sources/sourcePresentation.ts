import type { Source } from '~/domain/source';
import type { DayPhase } from '~/theme/skies';

/** The title and sky of each group of sources. */
export const SOURCE_HEADERS: Record<Source['dayPhase'], { title: string; dayPhase: DayPhase }> = {
  morning: { title: 'Waking up', dayPhase: 'morning' },
  day: { title: 'Screen time', dayPhase: 'day' },
  night: { title: 'Winding down', dayPhase: 'night' },
  companion: { title: 'Habits and future you', dayPhase: 'morning' },
};

export function formatByline({ authors, year }: Source): string {
  return `${authors.join(', ')} (${year})`;
}

export function listReferenceFields(source: Source): { label: string; value: string }[] {
  return [
    { label: 'Title', value: source.title },
    { label: 'Authors', value: source.authors.join(', ') },
    { label: 'Published', value: `${source.journal}, ${source.year}` },
    { label: 'DOI', value: source.doi },
  ];
}
