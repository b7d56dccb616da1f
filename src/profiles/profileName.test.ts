import { parseProfileName } from './profileName';

it.each([
  'Anne-Sophie',
  "N'Golo",
  'N’Golo',
  'Zoé 🐻',
  'Lou ❤️',
  '👨‍👩‍👧',
  'يوسف',
  '<b>Tom</b>',
  'Marie Lou',
])('keeps %s as typed', (name) => {
  expect(parseProfileName(name)).toEqual({ ok: true, name });
});

it('composes a combining accent', () => {
  expect(parseProfileName('Le\u0301a')).toEqual({ ok: true, name: 'L\u00E9a' });
});

it.each([' Léa ', '\u00A0Léa\u202F', '\u200BLéa\uFEFF', 'Léa\r\n', '\u200ELéa'])(
  'trims %j',
  (input) => {
    expect(parseProfileName(input)).toEqual({ ok: true, name: 'Léa' });
  },
);

it('replaces a pasted line break with a space', () => {
  expect(parseProfileName('Marie\r\nLou')).toEqual({ ok: true, name: 'Marie Lou' });
});

it.each(['', '   ', '\u00A0\u202F', '\u200B\u200C\u200D\u2060\uFEFF', '\u3164', '\u0000'])(
  'rejects %j as empty',
  (input) => {
    expect(parseProfileName(input)).toEqual({ ok: false, error: 'empty' });
  },
);

it('counts code points, not UTF-16 units', () => {
  expect(parseProfileName('🐻'.repeat(20)).ok).toBe(true);
});

it('measures the length after normalisation and trimming', () => {
  expect(parseProfileName(` ${'e\u0301'.repeat(20)} `).ok).toBe(true);
});

it('rejects 21 code points', () => {
  expect(parseProfileName('a'.repeat(21))).toEqual({ ok: false, error: 'tooLong' });
});
