import { getStringAsync } from "expo-clipboard";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../../../ui/Button";
import { copy } from "../../../ui/feedback/copy";
import {
  ABOVE_KEYS,
  exactText,
  paste,
  refuse,
  useSum,
} from "../sum/currentSum";
import { useStyle } from "./Display.style";
import { ExpressionLine } from "./ExpressionLine";
import { ResultLine } from "./ResultLine";

const pasteFromClipboard = () =>
  getStringAsync().then(paste, () => refuse("Couldn't read the clipboard."));

const copySum = () => copy(exactText(), ABOVE_KEYS);

/** It belongs to the sum that it was opened on, so a key or a tap on the sum closes it. */
const ClipboardMenu = ({ onClose }) => {
  const style = useStyle();
  const sum = useSum();
  const [openedOn] = useState(sum);

  useEffect(() => {
    if (sum !== openedOn) onClose();
  }, [sum, openedOn, onClose]);

  const choose = (action) => () => {
    onClose();
    action();
  };

  return (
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
        onPress={onClose}
      />
    </View>
  );
};

/** The sum over its result. A key renders only the text inside them. */
export const Display = ({ width, scale }) => {
  const [hasMenu, setHasMenu] = useState(false);
  const openMenu = () => setHasMenu(true);

  return (
    <View>
      <ExpressionLine width={width} scale={scale} onHold={openMenu} />
      {hasMenu && <ClipboardMenu onClose={() => setHasMenu(false)} />}
      <ResultLine width={width} onHold={openMenu} />
    </View>
  );
};
