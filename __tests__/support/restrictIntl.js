// Hermes lacks these APIs on a phone, so code that calls one must fail in tests too.
for (const name of ['PluralRules', 'DisplayNames', 'Segmenter', 'ListFormat', 'RelativeTimeFormat', 'Locale']) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
