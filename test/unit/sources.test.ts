import { formatCitation, sourceSchema } from '~/domain/source';
import { getSource, SOURCES } from '~/features/sources/sourceCatalog';

it('bundles 12 sources with distinct ids', () => {
  expect(SOURCES).toHaveLength(12);
  expect(new Set(SOURCES.map(({ id }) => id)).size).toBe(12);
});

it.each([
  ['tassi-2000', 'Tassi & Muzet, 2000'],
  ['scullin-2018', 'Scullin et al., 2018'],
  ['gruning-2023', 'Grüning et al., 2023'],
])('cites %s as "%s"', (sourceId, expectedCitation) => {
  expect(formatCitation(getSource(sourceId))).toBe(expectedCitation);
});

it('keeps every word of a surname', () => {
  expect(formatCitation({ authors: ['van Jaarsveld CHM'], year: 2010 })).toBe(
    'van Jaarsveld, 2010',
  );
});

it.each([{ authors: [] }, { claim: '' }, { year: '2000' }, { dayPhase: 'noon' }])(
  'rejects a source with %j',
  (overrides) => {
    expect(sourceSchema.safeParse({ ...getSource('tassi-2000'), ...overrides }).success).toBe(
      false,
    );
  },
);

it('throws for an unknown source id', () => {
  expect(() => getSource('unknown')).toThrow('got "unknown"');
});
