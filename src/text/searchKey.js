// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ł: "l",
  ı: "i",
  đ: "d",
  ð: "d",
  ø: "o",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ħ: "h",
  ə: "a",
};

/** Text in lower case, without accents or apostrophes. */
export const foldLetters = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻʼʾʿ`]/g, "")
    .replace(/[łıđðøßæœþħə]/g, (letter) => PLAIN_LETTERS[letter]);

/** The words of a name, folded and without punctuation. */
export const searchWords = (text) =>
  foldLetters(text)
    .replace(/\bsaint\b/g, "st")
    // Etc/GMT+5 and Etc/GMT-5 differ in nothing else.
    .replace(/\+(?=\d)/g, " plus")
    .split(/[\s!-/:-@[-`{-~\u00ad\u200b-\u202e\u2066-\u2069−、。]+/)
    .filter(Boolean)
    // Names have "and" or "&", but a first "and" is on its way to Andorra.
    .filter((word, index) => index === 0 || word !== "and");

/** What two spellings of one name have in common. */
export const searchKey = (text) => searchWords(text).join("");
