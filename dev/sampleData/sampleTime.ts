/** Thursday evening, local time. The sample history ends here. */
export const SAMPLE_NOW = new Date('2027-01-14T21:40:00');
