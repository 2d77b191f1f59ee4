function removeDiacritics(text: string): string {
  return text.replace(/[\u0300-\u036f]/g, '');
}

/** "Müsli" gives "musli" and "muesli": people type an umlaut both ways. */
function listSpellings(text: string): string[] {
  const decomposedText = text.toLowerCase().replaceAll('ß', 'ss').normalize('NFD');
  return [decomposedText, decomposedText.replace(/([aou])\u0308/g, '$1e')].map(removeDiacritics);
}

/** Matches text that contains every word of `query`, ignoring case, umlauts and accents. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = query.trim().split(/\s+/).map(listSpellings);
  return (text) => {
    const searchableText = listSpellings(text).join(' ');
    return words.every((spellings) => spellings.some((word) => searchableText.includes(word)));
  };
}
