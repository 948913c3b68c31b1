import { nearSpelling } from "../../../text/nearSpelling";
import { byWholeName, NAMES } from "./placeIndex";

// Each is some place's whole name ("Ísland" is Iceland's), but far more often a part of another's.
const COMMON_WORD =
  /^(the)?(north|south|east|west|(north|south|east|west)ern|central|centre|center|new|islands?|bay|valley|springs?|mountain|forest|highlands?|lakes|rivers|coast|bend|union|vista|mission)$/;
// After a town, most of these are the codes of states.
const COMMON_START = /^(al|an|de|la|rio)$/;
const CLOCK_TIME = /^\d+(am|pm)?$/;

const SHORTEST_START = 6;

/** The places that the first words name, the most words first. */
export function* byFirstWords(words) {
  for (let end = words.length; end > 0; end--) {
    const key = words.slice(0, end).join("");
    const isCommon = COMMON_WORD.test(key) || COMMON_START.test(key);
    if (end === words.length || !isCommon) yield* byWholeName(key);
  }
}

/** The area named after an unknown town, names spelt nearly so, and a place with words left over. */
export function* guessPlaces(words) {
  for (let start = 1; start < words.length; start++) {
    const key = words.slice(start).join("");
    // "10am Central"
    const followsTime = CLOCK_TIME.test(words.slice(0, start).join(""));
    if (followsTime || !COMMON_WORD.test(key)) yield* byWholeName(key);
  }
  const key = words.join("");
  const pattern = nearSpelling(key);
  if (pattern) yield* NAMES.matching(key, `${pattern} `);
  // The start of a longer name must end as typed, or Cape Cod would be Cape Coral.
  if (pattern && key.length >= SHORTEST_START)
    yield* NAMES.matching(key, nearSpelling(key.slice(0, -1)) + key.at(-1));
  yield* byFirstWords(words);
}
