import { useEffect, useState } from "react";
import { View } from "react-native";
import { Button, IconButton } from "../../../ui/Button";
import { X } from "../../../ui/icons";
import { useSum } from "../sum/currentSum";
import { pasteFromClipboard } from "../paste/pasteActions";
import { copySum } from "../sum/sumActions";
import { useStyle } from "./Display.style";

const isEmpty = ({ cells }) => cells.length === 0;

/** Where there is no sum to hold, Paste is in plain sight. */
export const PasteButton = () => {
  const style = useStyle();
  return (
    useSum(isEmpty) && (
      <Button label="Paste" style={style.paste} onPress={pasteFromClipboard} />
    )
  );
};

/** It belongs to the sum that it was opened on, so a key or a tap on the sum closes it. */
export const ClipboardMenu = ({ onClose }) => {
  const style = useStyle();
  const sum = useSum();
  const [openedOn] = useState(sum);

  useEffect(() => {
    if (sum !== openedOn) onClose();
  }, [sum, openedOn, onClose]);

  const choose = (action) => () => {
    onClose();
    action(sum.cells);
  };

  return (
    <View style={style.menu}>
      <Button label="Paste" onPress={choose(pasteFromClipboard)} />
      {!isEmpty(sum) && <Button label="Copy sum" onPress={choose(copySum)} />}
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
