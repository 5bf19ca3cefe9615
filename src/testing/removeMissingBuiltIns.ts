// Node has these built-ins and Hermes does not. Without them, a test fails as a device would.
delete Array.prototype.toSorted;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
