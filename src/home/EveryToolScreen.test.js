import { screen } from "@testing-library/react-native";
import {
  fill,
  fillAll,
  openApp,
  restartApp,
  tap,
  tapButton,
  textOf,
  textsOf,
  wait,
} from "../../test/app";
import cases from "../../test/cases/tools.json";
import { device } from "../../test/device";

const resultsLike = (results) =>
  Object.fromEntries(
    Object.keys(results).map((name) => [
      name,
      textOf(screen.getByTestId(`result-${name}`)),
    ]),
  );

test.each(cases)(
  "$tool gives $results for $fields, also after a restart",
  async ({ tool, fields, results }) => {
    await openApp(`/${tool}`);
    await fillAll(fields);
    expect(resultsLike(results)).toEqual(results);
    await restartApp(`/${tool}`);
    expect(resultsLike(results)).toEqual(results);
  },
);

test("a field keeps what is typed, names what is wrong, and refuses too much", async () => {
  await openApp("/vat");
  for (const text of ["1.", "1.0", "1.01", "1,5"]) {
    await fill("price", text);
    expect(screen.getByTestId("field-price")).toHaveDisplayValue(text);
  }
  await fill("price", "1".repeat(31));
  expect(screen.getByText("At most 30 characters.")).toBeOnTheScreen();
  expect(textsOf("result-total")).toEqual(["1.50"]);
  await fill("price", "12abc");
  expect(
    screen.getByText("Enter one number, such as 1234.5."),
  ).toBeOnTheScreen();
  expect(textsOf("result-total")).toEqual(["—"]);
});

test("a tap copies a result without its separators", async () => {
  await openApp("/vat");
  await fill("price", "11000");
  await tap(screen.getByTestId("result-supply"));
  expect(device.clipboard).toBe("10000");
});

test("Units swaps, and takes a minus for temperature only", async () => {
  await openApp("/units");
  await fill("value", "-40");
  expect(screen.getByText("Enter a number of 0 or more.")).toBeOnTheScreen();
  await fill("category", "temperature");
  await tapButton("Change sign");
  expect(textsOf("result-value")).toEqual(["104"]);
  await tapButton("Swap");
  expect(textsOf("result-value")).toEqual(["4.444444"]);
});

test("Loan opens its schedule", async () => {
  await openApp("/loan");
  await fillAll({ principal: "300", rate: "0", months: "3" });
  await tapButton("Schedule");
  expect(textsOf("schedule-row")).toEqual([
    "11001000200",
    "21001000100",
    "310010000",
  ]);
});

test("Tip notes its surplus", async () => {
  await openApp("/tip");
  await fillAll({ amount: "100", people: "3", tip: "0" });
  expect(
    screen.getByText("Rounded up: 0.02 over the total."),
  ).toBeOnTheScreen();
});

test("Health classifies the rounded BMI, and shows no BMR of 0 or less", async () => {
  await openApp("/health");
  await fillAll({ height: "200", weight: "99.9", age: "19" });
  expect(resultsLike({ bmi: 0, category: 0 })).toEqual({
    bmi: "25",
    category: "Overweight",
  });
  expect(screen.getByText(/for adults/)).toBeOnTheScreen();
  await fillAll({ height: "50", weight: "2", age: "120" });
  expect(resultsLike({ bmi: 0, bmr: 0 })).toEqual({ bmi: "8", bmr: "—" });
});

test("Ovulation takes today, and not tomorrow", async () => {
  await openApp("/ovulation");
  await fill("start", "2027-03-10");
  expect(textsOf("result-ovulation")).toEqual(["2027-03-24"]);
  await fill("start", "2027-03-11");
  expect(textsOf("result-ovulation")).toEqual(["—"]);
  expect(
    screen.getByText("Choose today or an earlier date."),
  ).toBeOnTheScreen();
});

test("Unit price marks every tie, within one unit, among at most 5 items", async () => {
  await openApp("/unit-price");
  const items = [
    ["3", "6", "egg"],
    ["6", "12", " EGG"],
    ["7", "12", "egg"],
    ["1", "3", "kg"],
    ["1", "0", "egg"],
  ];
  for (const [row, [price, quantity, label]] of items.entries()) {
    if (row > 1) await tapButton("Add item");
    for (const [name, text] of Object.entries({ price, quantity, label }))
      await fill(name, text, row);
  }
  expect(textsOf("result-per-piece")).toEqual([
    "0.5",
    "0.5",
    "0.5833",
    "0.3333",
    "—",
  ]);
  expect(screen.getAllByText("Cheapest")).toHaveLength(2);
  expect(screen.queryByText("Add item")).toBeNull();
  await tapButton("Delete Item 1");
  expect(screen.getAllByText("Cheapest")).toHaveLength(1);
});

test("Grades weights by credits, flags a letter off the scale, and undoes a delete", async () => {
  await openApp("/grades");
  expect(textsOf("result-average")).toEqual(["—"]);
  await fill("scale", "4.3");
  for (const [row, [credits, grade]] of [
    ["3", "A+"],
    ["1", "B-"],
  ].entries()) {
    await tapButton("Add course");
    await fill("credits", credits, row);
    await fill("grade", grade, row);
  }
  expect(textsOf("result-average")).toEqual(["3.9"]);
  await fill("scale", "4.0");
  expect(textsOf("result-average")).toEqual(["3.68"]);
  await fill("scale", "4.5");
  expect(textsOf("result-average")).toEqual(["—"]);
  expect(screen.getByText("The 4.5 scale has no B-.")).toBeOnTheScreen();
  await tapButton("Delete Course 2");
  expect(textsOf("result-average")).toEqual(["4.5"]);
  await tapButton("Undo");
  expect(screen.getAllByTestId("field-credits")[1]).toHaveDisplayValue("1");
});

test("check 11: a D-Day counts down across a restart and midnight, and its delete is undone", async () => {
  await openApp("/d-day");
  await tapButton("Add");
  await tapButton("Save");
  expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  await fillAll({ title: "Trip", date: "2027-03-20" });
  await tapButton("Save");
  await restartApp("/d-day");
  expect(textsOf("result-count")).toEqual(["D-10"]);

  jest.setSystemTime(Date.parse("2027-03-10T23:59:59Z"));
  await wait(2000);
  expect(textsOf("result-count")).toEqual(["D-9"]);

  await tap(screen.getByTestId("event-row"));
  await fillAll({ date: "2027-03-01", "count-start": true });
  await tapButton("Save");
  await tapButton("Delete Trip");
  await tapButton("Undo");
  expect(textsOf("event-row")).toEqual(["Trip2027-03-01D+11"]);
});
