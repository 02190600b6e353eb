/** Drops case, accents and punctuation, so "São Paulo, Brazil" equals "SAO PAULO (BRAZIL)". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
