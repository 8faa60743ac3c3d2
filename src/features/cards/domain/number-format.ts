export function groupCardDigits(characters: string): string {
  return characters.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Groups the digits in fours and drops every other character. Never truncates. */
export function formatCardNumber(text: string): string {
  return groupCardDigits(text.replace(/\D/g, ''));
}

/**
 * Groups the digits after a paste or an edit at the end. One character inserted or deleted
 * elsewhere leaves `text` as it is, because replacing an input's value moves the caret to the end.
 */
export function formatTypedNumber(previousText: string, text: string): string {
  const isEditAtEnd = text.startsWith(previousText) || previousText.startsWith(text);
  const isKeystroke = Math.abs(text.length - previousText.length) <= 1;
  return isKeystroke && !isEditAtEnd ? text : formatCardNumber(text);
}

export function maskCardNumber(lastFourDigits: string): string {
  return `•••• ${lastFourDigits}`;
}

/** Makes speech engines say "0937" digit by digit, not as a quantity. */
export function spellDigits(digits: string): string {
  return [...digits].join(' ');
}
