const KEY_LENGTH = 14;
const PRINTED_LENGTHS = [8, 12, 13, 14];
const SHOP_LABEL = /^00?2/;
/** Five digits of price or weight, and the check digit. */
const SHOP_LABEL_TAIL = 6;

/** 14-digit keys, the likelier first. Only eight digits of an unknown type can give two. */
type BarcodeKeys = [string] | [string, string];

export type BarcodeReading =
  | { kind: 'product'; keys: BarcodeKeys }
  /** A shop's own weight or price label, which means something else in the next shop. */
  | { kind: 'shopLabel'; keys: [string] }
  | { kind: 'wrongCheckDigit' }
  | { kind: 'invalid' };

export const BARCODE_MESSAGES = {
  shopLabel: "That is a shop's own weight or price label, so no catalogue has it",
  wrongCheckDigit: 'That is not a real barcode: check the digits',
  invalid: 'A barcode has 8, 12, 13 or 14 digits',
} as const;

/** The GS1 check digit that belongs after `digits`. */
export function checkDigit(digits: string): number {
  let sum = 0;
  for (let fromRight = 0; fromRight < digits.length; fromRight++) {
    sum += Number(digits[digits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

const checksOut = (digits: string) => checkDigit(digits.slice(0, -1)) === Number(digits.slice(-1));

/** UPC-E leaves out a run of zeros, and its seventh digit says where. */
function expandUpcE(code: string): string {
  const place = Number(code[6]);
  const check = code.slice(7);
  if (place <= 2) return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${check}`;
  if (place <= 4) return `${code.slice(0, place + 1)}00000${code.slice(place + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${place}${check}`;
}

function fullForms(digits: string, scannerType: string | undefined): string[] {
  if (digits.length !== 8 || scannerType === 'ean8' || !/^[01]/.test(digits)) return [digits];
  return scannerType === 'upc_e' ? [expandUpcE(digits)] : [expandUpcE(digits), digits];
}

/**
 * Turns any spelling of a barcode, scanned or typed, into its key. `scannerType` is the camera's
 * name for the format. It matters only for eight digits: scanners pad and trim the longer codes.
 */
export function readBarcode(text: string, scannerType?: string): BarcodeReading {
  const digits = text.normalize('NFKC').replace(/[\s\-\u2010-\u2015]/g, '');
  if (!/^\d{8,14}$/.test(digits) || /^0+$/.test(digits)) return { kind: 'invalid' };

  const [key, other] = fullForms(digits, scannerType)
    .filter(checksOut)
    .map((form) => form.padStart(KEY_LENGTH, '0'));
  // Nine to eleven digits pass only as a code that has lost its leading zeros.
  if (!key)
    return { kind: PRINTED_LENGTHS.includes(digits.length) ? 'wrongCheckDigit' : 'invalid' };
  if (SHOP_LABEL.test(key)) return { kind: 'shopLabel', keys: [key] };
  return { kind: 'product', keys: other ? [key, other] : [key] };
}

/** What stays the same from pack to pack: a product's whole key, or a shop label's item digits. */
export const itemKey = (key: string) =>
  SHOP_LABEL.test(key) ? key.slice(0, KEY_LENGTH - SHOP_LABEL_TAIL) : key;

export function itemKeysOf(code: string | null | undefined): string[] {
  const reading = readBarcode(code ?? '');
  return 'keys' in reading ? reading.keys.map(itemKey) : [];
}

export function isSameItem(code: string | null | undefined, other: string | null | undefined) {
  const keys = itemKeysOf(code);
  return itemKeysOf(other).some((key) => keys.includes(key));
}

/** A key as the pack prints it: 8 digits for EAN-8, 12 for UPC, 13 for EAN-13. */
export const printedBarcode = (key: string): string =>
  // An EAN-8 that starts with 0 or 1 stays long, or it could be read back as a UPC-E.
  /^0{6}[2-9]/.test(key) ? key.slice(6) : key.replace(/^00?/, '');

/** Eight digits that can be read two ways are kept as typed, so that either reading still holds. */
export const typedBarcode = ([key, other]: BarcodeKeys) => other?.slice(-8) ?? printedBarcode(key);
