import * as fc from "fast-check";
import { localeOf } from "../../../../test/device";
import { holds } from "../../../../test/property";
import { ranges } from "../../../../test/spreadsheet";
import { marksOf } from "../../../numbers/marks";
import { evaluate } from "../sum/evaluate";
import { readPaste } from "./readPaste";

const read = (text, tag = "en-US") => readPaste(text, marksOf(localeOf(tag)));

/** The sum that a paste gives after these answers, or its question or refusal. */
const shown = (outcome, answers = []) => {
  const { cells, question, refusal } = answers.reduce(
    (last, answer) => last.question.choices[answer](),
    outcome,
  );
  return refusal ?? question?.title ?? question?.written ?? cells.join("");
};

test.each([
  ["Total\n12\n8", "12+8"],
  ["Jan\tFeb\tMar\r\n10\t25\t30\r\n", "10+25+30"],
  ["Rent\t10\t20\t30", "10+20+30"],
  ["4.50\tCoffee\n12\tLunch", "4.50+12"],
  ["Rent\t900\tx\nPower\t60\t", "900+60"],
  ["Mark\t$5\nGold\t$3", "5+3"],
  ["$\t5\n$\t3", "5+3"],
  ["R5\nR3", "5+3"],
  ["40\t-\n15\t-", "40+15"],
  ['"Tea\nand a ""bun"""\t2\nCake\t5', "2+5"],
  ["12.50,\n7.25,\n3.", "12.50+7.25+3"],
  ["1.5E+03\n2", "1500+2"],
  ["12.00-\n3.00", "−12.00+3.00"],
  ["(500)\r\n", "−500"],
  [" $ -   \r\n", "0"],
  ["12\t×\t3\t=\t36", "12×3"],
  ["12.00 -\n3.00", "12.00−3.00"],
  ["12\n+\n3", "12+3"],
  ["¥500-\n¥300-", "500+300"],
  ["Rs. 500/-\nRs. 300/=", "500+300"],
])("%j pastes as %s", (text, sum) => expect(shown(read(text))).toBe(sum));

test.each([
  ["ja-JP", "1,200\n▲ 300", "1200−300"],
  ["de-CH", "Fr. 2.50\nFr. -.50", "2.50+0.50"],
  ["de-DE", "2,50\n–,50", "2.50+0.50"],
  ["en-US", "2.50\n–.50", "2.50−0.50"],
  ["de-DE", "1.299,\n2,5", "1299+2.5"],
])("in %s, %j pastes as %s", (tag, text, sum) => {
  expect(shown(read(text, tag))).toBe(sum);
});

test.each([
  ["Tea\t2\nQ1\t5", "“Q1” in line 2 mixes words and digits."],
  ["Order: 17\nTotal: 5", "“Order: 17” in line 1 mixes words and digits."],
  ["5\n12.50 DR", "“12.50 DR” in line 2 mixes words and digits."],
  ["Top 10\n500\n300", "“Top 10” in line 1 mixes words and digits."],
  ["100\t-5%", "“-5%” in line 1 is a percentage, not an amount."],
  ["5\n½", "“½” in line 2 is not one amount."],
  ["1+2\n3+4", "“1+2” in line 1 is not one amount."],
  ['"100\n200"\t5', "“100 | 200” in line 1 is not one amount."],
  ["5\n8%", "“8%” in line 2 is a percentage, not an amount."],
  ["5\n\n####", "“####” in line 3 is a spreadsheet's error."],
  ["5\n#DIV/0!", "in line 2 is a spreadsheet's error."],
  ["#ЗНАЧ!\n-5", "in line 1 is a spreadsheet's error."],
  ["40\tDR\n15\tCR", "“DR” in line 1 may be the sign of an amount."],
  ["Out\t-\t40\nIn\t+\t15", "“+” in line 2 may be the sign of an amount."],
  ["Sum\tKind\n40\tDebit\n15\tCredit", "“Debit” in line 2 may be the sign"],
  ["Area\t12\tx\t3", "“x” in line 1 is not an amount."],
  ["USD\t5\nEUR\t3", "two different currencies"],
  ["\t15\n40\t", "several rows and columns"],
  ["Tea\nBun", "There is no amount in it."],
  [
    "Date\tTime\tName\tSum\tResult\n2027-03-09\t08:00\tRent\t2+2\t4",
    "“2027-03-09” in line 2 is a date.",
  ],
])("%j is refused: %s", (text, cause) => {
  expect(read(text).refusal).toContain(cause);
});

const [LEAVE, ADD] = ["Leave it out", "Add it"];
const RECEIPT = "Tea\t2\nBun\t7\nGoods\t9\nTax\t1\nDue\t10";

test.each([
  [RECEIPT, [], "Is 9 a total?"],
  [RECEIPT, [LEAVE], "Is 10 a total?"],
  [RECEIPT, [LEAVE, LEAVE], "2+7+1"],
  [RECEIPT, [ADD, ADD], "2+7+9+1+10"],
  ["A\t33.33\nB\t33.33\nC\t33.33\nAll\t100.00", [LEAVE], "33.33+33.33+33.33"],
  ["Total\t960\nRent\t900\nPower\t60", [LEAVE], "900+60"],
  ["Jan\tFeb\tYear\n10\t20\t30", [LEAVE], "10+20"],
  ["10\n20\nDue\n30", [LEAVE], "10+20"],
  ["Tea\t2\nBun\t3\nCake\t6", [], "2+3+6"],
  ["Tea\t2\nBun\t2", [], "2+2"],
  ["100-\n20", [], "What does “100-” mean?"],
  ["100-\n20", ["It is negative"], "−100+20"],
  ["100-\n20", ["Take away"], "100−20"],
])("%j with the answers %j gives %s", (text, answers, outcome) => {
  expect(shown(read(text), answers)).toBe(outcome);
});

test("a range too long for the sum pastes as its total", () => {
  const outcome = read("Coffee\t1,204.55\n".repeat(300));
  expect([shown(outcome), outcome.count]).toEqual(["361365", 300]);
});

/** What a user who knows the range can end with. They may take either reading of a number. */
const endsOf = (outcome, total) => {
  const { question, refusal } = outcome;
  if (!question) return [refusal ?? evaluate(outcome).value.toString()];
  const { message, choices, thousands, decimal } = question;
  if (!choices) return [thousands, decimal].flatMap((to) => endsOf(to, total));
  const truth = message.includes(`“${total}”`) ? LEAVE : ADD;
  return endsOf((choices[truth] ?? choices["It is negative"])(), total);
};

test("any spreadsheet's row or column gives the sum of its amounts", () => {
  holds(
    [ranges],
    ({ tag, text, sum, total }) => {
      expect(endsOf(read(text, tag), total)).toContain(sum.toString());
    },
    3000,
  );
});

test("a second column of amounts is refused, wherever the two have gaps", () => {
  const row = fc.array(fc.constantFrom("", "-", "7", "(1.50)", "-20"), {
    minLength: 2,
    maxLength: 2,
  });
  holds(
    [fc.array(row), fc.array(row), fc.boolean()],
    (above, below, isLeft) => {
      const pair = isLeft ? ["-3\t", "\t-4"] : ["\t-3", "-4\t"];
      const [top, foot] = [above, below].map((rows) =>
        rows.map((cells) => cells.join("\t")),
      );
      expect(read([...top, ...pair, ...foot].join("\n")).refusal).toMatch(
        /several rows and columns/,
      );
    },
  );
});
