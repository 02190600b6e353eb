const TAKES_ARTICLE =
  /^United |Republic|Islands$|Lands$|Territory$|^(Bahamas|Comoros|Gambia|Isle of Man|Maldives|Philippines|Seychelles)$|Netherlands$/;
// These start with a name that takes no article.
const COMPOUND_NAME = /^(Heard Island|South Georgia) /;

/** The name as it stands inside a sentence, such as "the Netherlands". */
export function formatCountryName({ name }: { name: string }): string {
  return TAKES_ARTICLE.test(name) && !COMPOUND_NAME.test(name) ? `the ${name}` : name;
}
