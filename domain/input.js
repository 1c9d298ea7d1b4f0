// Converts text as people type it to its canonical form. NFKC maps full-width digits to ASCII.

const SEPARATOR_PATTERN = /[\s:.\u2010-\u2015-]/g;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DIGIT_GROUP_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Applies to serials and claim codes. */
export const normalizeIdentifier = (text) =>
  text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();

export const normalizeEmail = (text) => text.normalize('NFKC').trim().toLowerCase();

export const normalizeName = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

export const normalizeTime = (text) => text.trim().replace('.', ':').padStart(5, '0');

/** Returns NaN for empty or invalid text, and for "1,200", which could mean 1200 or 1.2. */
export function parseDecimal(text) {
  const decimal = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−–-]\s*/, '-')
    .replace(',', '.');
  const isValid = DECIMAL_PATTERN.test(decimal) && !DIGIT_GROUP_PATTERN.test(decimal);
  return isValid ? Number(decimal) : NaN;
}
