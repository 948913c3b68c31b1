// What reading a paste comes to, where that is not cells.

export const refuse = (cause) => ({ refusal: `Couldn't paste. ${cause}` });

/** `choices` has, by its label, a function that gives each answer's outcome. */
export const ask = (title, message, choices) => ({
  question: { title, message, choices },
});
