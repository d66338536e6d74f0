import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Removes zero-width spaces, trims `text`, and collapses each run of whitespace to one space. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\u200b\u2060]/g, '')
    .trim()
    .replace(/\s+/g, ' ');
}

/** Counts the grapheme clusters of the normalized `text`, so an emoji sequence counts as 1. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** Code points of digit zero: Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Parses a non-negative integer typed on a localized number pad. Returns null for other text. */
export function parseWholeNumber(text: string): number | null {
  const digits = [...text.normalize('NFKC').trim()].map(toAsciiDigit).join('');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Formats an integer with thousands separators: "1,000". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 day" or "1,000 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/**
 * Returns the message for a `text` of more than `maxLength` characters, or null within the limit.
 */
export function getMaxLengthError(
  text: string,
  maxLength: number,
  fieldName: string,
): string | null {
  const length = countCharacters(text);
  if (length <= maxLength) return null;
  return `Use ${maxLength} characters or fewer. This ${fieldName} has ${length}.`;
}
