const BLANK_PATTERN = /^([-–—]+|n\/a|none)$/i;

/** Lower case, without accents or punctuation, for comparing names and column titles. */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s_.,:;!?*"()[\]/–—-]+/g, ' ')
    .trim();
}

/** The text on one line. A placeholder such as "n/a" gives an empty string. */
export function readSingleLine(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return BLANK_PATTERN.test(line) ? '' : line;
}

/** "TBD", "t.b.a.", "to be confirmed" or "?". */
export function isUndecided(text = ''): boolean {
  return /^(time )?(t\.?b\.?[dac]\.?|to be \w+|\?+)$/i.test(text);
}

export function isAffirmative(text = ''): boolean {
  return /^(y|yes|true|x)$/i.test(text) || Number(text) === 1;
}

export function isNegative(text = ''): boolean {
  return /^(n|no|false)$/i.test(text) || (text !== '' && Number(text) === 0);
}
