import { getStringAsync } from "expo-clipboard";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { useNumberFormat } from "../../state/settings";
import { Button, IconButton } from "../../ui/Button";
import { copy } from "../../ui/copy";
import { ABOVE_KEYS, exactText, paste, refuse, useSum } from "./currentSum";
import { useStyle } from "./Display.style";
import { ExpressionLine } from "./ExpressionLine";
import { ResultLine } from "./ResultLine";

const pasteFromClipboard = () =>
  getStringAsync().then(paste, () => refuse("Couldn't read the clipboard."));

const copySum = () => copy(exactText(), ABOVE_KEYS);

/** The only part of the screen that a key renders again. */
export const Display = ({ width, scale }) => {
  const style = useStyle();
  const sum = useSum();
  const format = useNumberFormat();
  // The menu belongs to the sum that it was opened on, so any key closes it.
  const [menuFor, setMenuFor] = useState(null);

  const openMenu = () => setMenuFor(sum);
  const closeMenu = () => setMenuFor(null);
  const choose = (action) => () => {
    closeMenu();
    action();
  };

  return (
    <View>
      <ExpressionLine
        sum={sum}
        format={format}
        width={width}
        scale={scale}
        onTap={closeMenu}
        onHold={openMenu}
      />
      {menuFor === sum && (
        <View style={style.menu}>
          <Button label="Paste" onPress={choose(pasteFromClipboard)} />
          {sum.cells.length > 0 && (
            <Button label="Copy sum" onPress={choose(copySum)} />
          )}
          <IconButton
            icon={X}
            label="Close"
            tone="quiet"
            size={20}
            onPress={closeMenu}
          />
        </View>
      )}
      <ResultLine sum={sum} format={format} width={width} onHold={openMenu} />
    </View>
  );
};
