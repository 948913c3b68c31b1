/** Wraps a function of one key so that it runs once for each. */
export const remembered = (work) => {
  const answers = new Map();
  return (key) => {
    const known = answers.get(key);
    if (known !== undefined || answers.has(key)) return known;
    const answer = work(key);
    answers.set(key, answer);
    return answer;
  };
};
