import { fr } from './fr';

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value as object).flatMap(listStrings);
}

it.each([
  { rule: 'a no-break space precedes ! ? : ; and »', violation: /[^\u00a0\u202f][!?:;»]/ },
  { rule: 'a no-break space follows «', violation: /«[^\u00a0\u202f]/ },
  { rule: 'apostrophes are typographic', violation: /'/ },
])('$rule', ({ violation }) => {
  expect(listStrings(fr).filter((text) => violation.test(text))).toEqual([]);
});
