import { useState } from "react";
import { View } from "react-native";
import { ToastArea } from "../../../ui/feedback/ToastArea";
import { PasteQuestion } from "../paste/PasteQuestion";
import { useStyle } from "./Display.style";
import { ClipboardMenu, PasteButton } from "./Pasting";
import { PercentOffer } from "./PercentOffer";
import { ResultLine } from "./ResultLine";
import { SumLines } from "./SumLines";
import { Tape } from "./Tape";

/**
 * All that is not keys, in a box of a fixed size. A toast or a growing sum takes
 * its room from the latest entries. A key renders only the text of the sum and the result.
 */
export const Display = ({ width, scale }) => {
  const style = useStyle();
  const [hasMenu, setHasMenu] = useState(false);
  const openMenu = () => setHasMenu(true);

  return (
    <>
      <ToastArea atTop />
      <View style={style.display}>
        <Tape width={width} scale={scale} />
        <PercentOffer width={width} scale={scale} />
        <SumLines width={width} scale={scale} onHold={openMenu} />
        {hasMenu ? (
          <ClipboardMenu onClose={() => setHasMenu(false)} />
        ) : (
          <PasteButton />
        )}
        <ResultLine width={width} onHold={openMenu} />
      </View>
      <PasteQuestion />
    </>
  );
};
