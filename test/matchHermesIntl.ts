// Hermes lacks these constructors. Removing them makes tests format text as a phone does.
for (const constructorName of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, constructorName);
}
