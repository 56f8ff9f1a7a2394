import { DESTINATION_FORM_SCHEMAS, extractCodeDigits } from './accountSchemas';

const parseDestination = (channel, destination) =>
  DESTINATION_FORM_SCHEMAS[channel].safeParse({ destination }).data?.destination;

it('trims and lowercases an e-mail address', () => {
  expect(parseDestination('email', ' Ana@Example.com ')).toBe('ana@example.com');
});

it('converts a formatted phone number to E.164', () => {
  expect(parseDestination('phone', '+1 (555) 555-0123')).toBe('+15555550123');
});

it('refuses a phone number without a country code', () => {
  expect(parseDestination('phone', '555 555 0123')).toBeUndefined();
});

it('extracts a pasted code with its leading zero', () => {
  expect(extractCodeDigits('Code: 012 345.')).toBe('012345');
});
