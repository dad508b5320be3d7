/** Compares in alphabetical order. On Hermes, `localeCompare` constructs a native collator for each call. */
export const compareText = new Intl.Collator().compare;
