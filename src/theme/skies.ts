export type DayPhase = 'morning' | 'day' | 'night';

interface SkyColors {
  /** Top to horizon. */
  gradient: [string, string, string, string];
  farHill: string;
  nearHill: string;
}

export const skies: Record<DayPhase, SkyColors> = {
  morning: {
    gradient: ['#262B5E', '#7A4A7E', '#E9825A', '#FFCF8B'],
    farHill: '#5B3A66',
    nearHill: '#35294F',
  },
  day: {
    gradient: ['#0F4C50', '#1C7A72', '#6DBBA5', '#F3E3B0'],
    farHill: '#1B5F58',
    nearHill: '#10423F',
  },
  night: {
    gradient: ['#080B1C', '#141A3D', '#2A2F66', '#4B4C8E'],
    farHill: '#171B3F',
    nearHill: '#0C0F26',
  },
};

export const celestialColors = {
  sun: '#FFE9B8',
  sunGlow: '#FFD999',
  moon: '#F4F0E8',
  star: '#FFFFFF',
};
