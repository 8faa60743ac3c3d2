import { createTaxiFormSchema, formatPhone } from './taxi-form';

function parsePhone(phone: string) {
  return createTaxiFormSchema(['AR', 'GB']).safeParse({ phone, note: '' }).data?.phone;
}

test.each([
  ["a mobile number of the city's country", '0341 15-555-1234', '+5493415551234'],
  ['the international form of that number', '+54 9 341 555 1234', '+5493415551234'],
  ["a number of the device's region", '07400 123456', '+447400123456'],
])('accepts %s', (_description, text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

test.each(['', '555', 'call me', '+1 312 555 0142'])('rejects the phone "%s"', (text) => {
  expect(parsePhone(text)).toBeUndefined();
});

test.each(['+5493415551234', '+447400123456'])(
  'the formatted phone %s parses back to the same number',
  (phone) => {
    expect(parsePhone(formatPhone(phone, 'AR'))).toBe(phone);
  },
);
