/** The payloads that the simulator can put in front of the scanner. */
export const BEDSIDE_CODE = '9780000000002';
export const OTHER_CODE = '2000000000015';
