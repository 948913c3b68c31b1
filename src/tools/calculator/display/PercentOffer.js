import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { Figure } from "../Figure";
import { useSum } from "../sum/currentSum";
import { percentOffer } from "../sum/percentOffer";
import { rewriteSum } from "../sum/sumActions";
import { useStyle } from "./Display.style";

const ifEndingInPercent = ({ cells }) =>
  cells.at(-1) === "%" ? cells : undefined;

const Offer = ({ cells, value, percent, width, scale }) => {
  const style = useStyle();
  const format = useNumberFormat();
  const share = formatNumber(percent.abs(), KINDS.sum, {
    ...format,
    decimals: null,
  });
  const size = 16 * scale;

  return (
    <Touchable
      testID="percent-offer"
      accessibilityHint="Rewrites the sum"
      style={style.offer}
      onPress={() => rewriteSum(cells)}
    >
      <Text tone="accent" allowFontScaling={false} style={{ fontSize: size }}>
        {`With ${share}% ${percent.lt(0) ? "off" : "on top"}:\u00a0`}
      </Text>
      <Figure
        text={formatNumber(value, KINDS.sum, format)}
        size={size}
        room={width}
        tone="accent"
        bold
      />
    </Touchable>
  );
};

/** What most people mean by a sum that ends in +n% or −n%. */
export const PercentOffer = (sizes) => {
  const cells = useSum(ifEndingInPercent);
  const offer = cells && percentOffer(cells);
  return offer && <Offer {...offer} {...sizes} />;
};
