const REGISTRATION_READ_COUNT = 3;

/** A scanner reports one product code as 12-digit UPC-A or as zero-padded 13-digit EAN-13. */
function normalizePayload(payload: string): string {
  const trimmedPayload = payload.trim();
  return /^\d{12}$/.test(trimmedPayload) ? `0${trimmedPayload}` : trimmedPayload;
}

/** Returns true if both payloads identify one code. An empty or null payload matches nothing. */
export function isMatchingCode(scannedPayload: string, registeredPayload: string | null): boolean {
  const normalizedPayload = normalizePayload(scannedPayload);
  return (
    normalizedPayload !== '' && normalizedPayload === normalizePayload(registeredPayload ?? '')
  );
}

/**
 * Returns a function that counts one read of `payload`, and returns true for the read that confirms
 * it. Each payload has its own count, because a scanner alternates between two codes in view.
 */
export function createCodeReadCounter(): (payload: string) => boolean {
  const reads: string[] = [];
  return (payload) => {
    reads.push(payload);
    return reads.filter((read) => isMatchingCode(read, payload)).length === REGISTRATION_READ_COUNT;
  };
}
