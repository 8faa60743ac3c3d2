import { formatTypedNumber } from './number-format';

test.each([
  ['groups a digit typed at the end', '1234', '12345', '1234 5'],
  ['drops the space before a deleted last digit', '1234 5', '1234 ', '1234'],
  ['groups a pasted number', '1234 5', '9876-5432-1098', '9876 5432 1098'],
  ['keeps the text after a deletion in the middle', '1234 5678', '134 5678', '134 5678'],
  ['keeps the text after an insertion in the middle', '1234 5678', '19234 5678', '19234 5678'],
])('formatTypedNumber %s', (_description, previousText, text, expectedText) => {
  expect(formatTypedNumber(previousText, text)).toBe(expectedText);
});
