const VISIBLE_ID_DIGIT_COUNT = 3;

/** Groups the digits in fours and drops every other character. Never truncates. */
export function formatCardNumber(text: string): string {
  return text.replace(/\D/g, '').replace(/(\d{4})(?=\d)/g, '$1 ');
}

export function maskCardNumber(lastFourDigits: string): string {
  return `•••• ${lastFourDigits}`;
}

export function getVisibleIdDigits(idNumber: string): string {
  return idNumber.slice(-VISIBLE_ID_DIGIT_COUNT);
}

export function maskIdNumber(idNumber: string): string {
  return getVisibleIdDigits(idNumber).padStart(idNumber.length, '•');
}

/** Makes speech engines say "0937" digit by digit, not as a quantity. */
export function spellDigits(digits: string): string {
  return [...digits].join(' ');
}
