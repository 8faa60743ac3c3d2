export function groupCardDigits(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Groups the digits in fours and drops every other character. Never truncates. */
export function formatCardNumber(text: string): string {
  return groupCardDigits(text.replace(/\D/g, ''));
}

export function maskCardNumber(lastFourDigits: string): string {
  return `•••• ${lastFourDigits}`;
}

/** Makes speech engines say "0937" digit by digit, not as a quantity. */
export function spellDigits(digits: string): string {
  return [...digits].join(' ');
}
