import { z } from 'zod';

export const SOURCE_DAY_PHASES = ['morning', 'day', 'night', 'companion'] as const;

export const sourceSchema = z.object({
  id: z.string().min(1),
  dayPhase: z.enum(SOURCE_DAY_PHASES),
  title: z.string().min(1),
  /** Each is a surname followed by initials: "van Jaarsveld CHM". */
  authors: z.array(z.string().includes(' ')).min(1),
  year: z.int(),
  journal: z.string().min(1),
  doi: z.string().startsWith('10.'),
  claim: z.string().min(1),
});
export type Source = z.infer<typeof sourceSchema>;

/** Returns "Tassi & Muzet, 2000", or "Scullin et al., 2018" for more than two authors. */
export function formatCitation({ authors, year }: Source): string {
  const surnames = authors.map((author) => author.slice(0, author.lastIndexOf(' ')));
  return `${surnames.length > 2 ? `${surnames[0]} et al.` : surnames.join(' & ')}, ${year}`;
}
