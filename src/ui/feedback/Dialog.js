import { Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../Button";
import { useKeyboardCover } from "../frame/useKeyboardCover";
import { Text } from "../Text";
import { GAP, RADIUS, themed } from "../theme";
import { TapShield, useIsSecondTapDue } from "./TapShield";

const MARGIN = 8;

const useStyle = themed((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: MARGIN,
    backgroundColor: "#000000a0",
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 360,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  content: { padding: GAP, gap: 12 },
  title: { fontSize: 20 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
  },
  early: { opacity: 0.4, pointerEvents: "none" },
}));

/** A box over the screen, for as long as it is rendered. */
export const Dialog = ({ title, buttons, onClose, children }) => {
  const style = useStyle();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = useKeyboardCover();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <View
        style={[style.scrim, { paddingBottom }]}
        onAccessibilityEscape={onClose}
      >
        <ScrollView
          style={[
            style.dialog,
            { marginTop: top + MARGIN, marginBottom: bottom + MARGIN },
          ]}
          contentContainerStyle={style.content}
          keyboardShouldPersistTaps="handled"
        >
          <Text role="heading" bold style={style.title}>
            {title}
          </Text>
          {children}
          <View style={style.buttons}>{buttons}</View>
        </ScrollView>
      </View>
      {/* A modal lies over the app's own. */}
      <TapShield />
    </Modal>
  );
};

/** Asks before what cannot be undone. Its verb is dimmed and takes no tap while one could be a double tap's second. */
export const ConfirmDialog = ({ title, message, verb, onConfirm, onClose }) => {
  const style = useStyle();
  const isEarly = useIsSecondTapDue();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={
        <>
          <Button testID="cancel" label="Cancel" onPress={onClose} />
          {/* A disabled button would shut out the keyboard too. */}
          <View aria-disabled={isEarly} style={isEarly && style.early}>
            <Button
              testID="confirm"
              label={verb}
              tone="danger"
              onPress={() => {
                onClose();
                onConfirm();
              }}
            />
          </View>
        </>
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
};
