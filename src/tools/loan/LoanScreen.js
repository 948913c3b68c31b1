import { router } from "expo-router";
import { Button } from "../../ui/Button";
import { showToast } from "../../ui/feedback/toast";
import { ChoiceField } from "../../ui/fields/ChoiceField";
import { Row } from "../../ui/fields/Field";
import { NumberField } from "../../ui/fields/NumberField";
import { Result, Results } from "../../ui/fields/Result";
import { Screen } from "../../ui/frame/Screen";
import { Note } from "../../ui/Text";
import { useLoan } from "./useLoan";

const NEEDS = { principal: "principal", rate: "annual rate", months: "term" };

export const LoanScreen = () => {
  const { fields, loan } = useLoan();
  const isBullet = fields.method.value === "bullet";

  const openSchedule = () => {
    const missing = Object.keys(NEEDS).find((name) => !fields[name].value);
    if (missing) showToast(`The schedule needs the ${NEEDS[missing]}.`);
    else router.navigate("/loan/schedule");
  };

  return (
    <Screen
      title="Loan"
      actions={<Button label="Schedule" onPress={openSchedule} />}
    >
      <NumberField label="Principal" field={fields.principal} />
      <Row>
        <NumberField label="Annual rate (%)" field={fields.rate} />
        <NumberField label="Term (months)" field={fields.months} />
      </Row>
      <ChoiceField label="Repayment" field={fields.method} />
      <Results>
        <Result
          name="payment"
          label={isBullet ? "Monthly interest" : "Monthly payment"}
          value={loan.payment}
          main
        />
        {isBullet && (
          <Result
            name="final-payment"
            label="Final payment"
            value={loan.finalPayment}
          />
        )}
        <Result
          name="total-interest"
          label="Total interest"
          value={loan.totalInterest}
        />
        <Result
          name="total-repaid"
          label="Total repaid"
          value={loan.totalRepaid}
        />
      </Results>
      {loan.addsUp === false && (
        <Note>Totals use the payment before rounding.</Note>
      )}
      <Note>
        {isBullet
          ? "Interest is paid every month, and the principal at the end."
          : "The same amount is paid every month."}
      </Note>
    </Screen>
  );
};
