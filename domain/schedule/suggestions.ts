const MAX_SUGGESTION_COUNT = 6;

/** The distinct `values` that contain `typedText` in any letter case, other than the typed text itself. */
export function listSuggestions(
  values: readonly (string | null)[],
  typedText: string,
): string[] {
  const searchText = typedText.trim().toLowerCase();
  return [...new Set(values)]
    .filter(value => value !== null)
    .filter(
      value => value !== typedText && value.toLowerCase().includes(searchText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
