import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { useSum } from "../sum/currentSum";
import { percentOffer } from "../sum/percentOffer";
import { rewriteSum } from "../sum/sumActions";
import { MAX_TEXT_SCALE, useStyle } from "./Display.style";

const ifEndingInPercent = ({ cells }) =>
  cells.at(-1) === "%" ? cells : undefined;

const Offer = ({ cells, value, percent }) => {
  const style = useStyle();
  const format = useNumberFormat();
  const share = formatNumber(percent.abs(), KINDS.sum, {
    ...format,
    decimals: null,
  });
  const look = { tone: "accent", maxFontSizeMultiplier: MAX_TEXT_SCALE };

  return (
    <Touchable
      testID="percent-offer"
      accessibilityHint="Rewrites the sum"
      style={style.offer}
      onPress={() => rewriteSum(cells)}
    >
      <Text {...look} style={style.offerText}>
        {`With ${share}% ${percent.s < 0n ? "off" : "on top"}: `}
        <Text {...look} bold figures>
          {formatNumber(value, KINDS.sum, format)}
        </Text>
      </Text>
    </Touchable>
  );
};

/** What most people mean by a sum that ends in +n% or −n%. */
export const PercentOffer = () => {
  const cells = useSum(ifEndingInPercent);
  const offer = cells && percentOffer(cells);
  return offer && <Offer {...offer} />;
};
