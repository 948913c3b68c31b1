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
};

/** The words of a name in lower case, without accents or punctuation. */
export const searchWords = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ`]/g, "")
    .replace(/[łıđðøßæœþ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\bsaint\b/g, "st")
    // Etc/GMT+5 and Etc/GMT-5 differ in nothing else.
    .replace(/\+(?=\d)/g, " plus")
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027−]+/)
    .filter((word) => word !== "" && word !== "and");

/** What two spellings of one name have in common. */
export const searchKey = (text) => searchWords(text).join("");
