/** What Pico must be given to pronounce a caption correctly, with the fault that each corrects. */
const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  // The Italian terms are read as French words.
  [/mezzo-forte/g, 'mèdzo forté'],
  [/(?<=c'est )forte\b/g, 'forté'],
  [/\btempo\b/g, `<phoneme ph="tE~.'po"/>`],
  // The liaison is missing.
  [/trois araignées/g, 'trois zaraignées'],
  [/Tout en\b/g, 'Toute en'],
  // A pronoun after a hyphen is dropped or spelled out.
  [/Fais-les/g, 'Fais les'],
  [/touche-les/g, 'touche lé'],
];

/** Splits `text` into the sentences that Pico is given, one at a time. */
export function convertToPicoSentences(text: string): string[] {
  const plainText = text.replace(/\s/g, ' ').replace(/’/g, "'");
  return RESPELLINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  ).split(/(?<=[.!?]) /);
}
