import { type Source, sourceSchema } from '~/domain/source';

import sourcesJson from '../../../assets/sources.json';

export const SOURCES: readonly Source[] = sourceSchema.array().parse(sourcesJson);

export function getSource(sourceId: string): Source {
  const source = SOURCES.find(({ id }) => id === sourceId);
  if (source === undefined) {
    throw new RangeError(`sourceId must be an id in assets/sources.json, got "${sourceId}"`);
  }
  return source;
}

export function listSources(dayPhase: Source['dayPhase']): Source[] {
  return SOURCES.filter((source) => source.dayPhase === dayPhase);
}
