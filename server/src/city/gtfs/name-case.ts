function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

/** Spanish, Portuguese and English words that join two names. */
const CONNECTORS = createWordSet('y and at to via');
const PARTICLES = createWordSet('de del al en da das do dos of the on in');
/** These articles are lower case only after "de": "Paseo de la Costa", but "Avenida La Plata". */
const ARTICLES = createWordSet('el la las los');

/** These words have no vowel, but are not acronyms. */
const ABBREVIATIONS = createWordSet(
  'bldg blvd bv ct ctr dr ft hgts hts jr ln mkt mr mrs mt pk pl plz pt rd rt sq sr st tpk trl',
);
const ACRONYMS = createWordSet('ne se us usa eeuu ymca');

const ROMAN_NUMERAL_PATTERN = /^X{0,3}(IX|IV|V?I{0,3})$/;
const FINAL_COMPASS_POINT_PATTERN = /(?<=^|\s)[NS][EOW]$/i;
const VOWEL_PATTERN = /[AEIOUY]|[^A-Z]/;
const WORD_PATTERN = /[\p{L}\p{M}\d]+(?:['’][\p{L}\p{M}]+)*/gu;

/** Ignores connectors, abbreviations and notes in parentheses, as in "Av. ILLIA (Funes) y MORENO". */
function isWrittenInCapitals(name: string): boolean {
  const words = name.replace(/\([^()]*\)|\b\p{Lu}\p{Ll}{1,3}\./gu, '').match(WORD_PATTERN) ?? [];
  const isSingleAcronym = words.length <= 1 && words.join('').length <= 4;
  return (
    !isSingleAcronym && words.every((word) => word === word.toUpperCase() || CONNECTORS.has(word))
  );
}

function isAcronym(word: string): boolean {
  const lowerCaseWord = word.toLowerCase();
  if (ACRONYMS.has(lowerCaseWord) || ROMAN_NUMERAL_PATTERN.test(word)) return true;
  return !VOWEL_PATTERN.test(word) && !ABBREVIATIONS.has(lowerCaseWord);
}

function capitalizeWord(word: string): string {
  if (/\d/.test(word)) {
    return word.replace(/(?<=^\d+)(ST|ND|RD|TH|RO|DO|TO)$/, (suffix) => suffix.toLowerCase());
  }
  if (isAcronym(word)) return word;
  return word
    .toLowerCase()
    .replace(/^.|(?<=^(?:mc|[dlo]['’]))./gu, (letter) => letter.toUpperCase());
}

function isParticle(word: string, previousWord: string): boolean {
  if (ARTICLES.has(word)) return previousWord === 'de';
  return (CONNECTORS.has(word) || PARTICLES.has(word)) && !CONNECTORS.has(previousWord);
}

/** Converts a name that is written in capitals to title case, and returns any other unchanged. */
export function formatName(name: string): string {
  if (!isWrittenInCapitals(name)) return name;

  let previousWord = '';
  let previousEnd = 0;
  return name.replace(WORD_PATTERN, (word, offset: number) => {
    const lowerCaseWord = word.toLowerCase();
    const end = offset + word.length;
    const isInnerWord =
      /^\.? $/.test(name.slice(previousEnd, offset)) &&
      /^ [\p{L}\d]/u.test(name.slice(end, end + 2));
    const isLowerCase = isInnerWord && isParticle(lowerCaseWord, previousWord);
    previousWord = lowerCaseWord;
    previousEnd = end;
    if (word !== word.toUpperCase()) return word;
    return isLowerCase ? lowerCaseWord : capitalizeWord(word);
  });
}

/**
 * Converts a description that is written in capitals to title case. A final compass point becomes
 * initials, as in "Esquina N.O.", because a speech synthesizer reads "NO", "SO" and "SE" as words.
 */
export function formatDescription(description: string): string {
  if (description !== description.toUpperCase()) return formatName(description);
  return formatName(description).replace(FINAL_COMPASS_POINT_PATTERN, (compassPoint) =>
    compassPoint.toUpperCase().replace(/./g, '$&.'),
  );
}
