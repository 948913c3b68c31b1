import { useEffect } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider, useToast } from "react-native-toast-notifications";
import { useStorageHealth } from "../../state/storageHealth";
import { Touchable } from "../Button";
import { onNewVersion } from "../platform/host";
import { Text } from "../Text";
import { GAP, RADIUS, themed, TOUCH } from "../theme";
import { showToast } from "./toast";

const BELOW_TITLE = 72;

const useStyle = themed((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "90%",
    marginVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.toast,
  },
  words: { flexShrink: 1, paddingHorizontal: GAP, paddingVertical: 12 },
  message: { color: colors.onToast },
  action: {
    minHeight: TOUCH,
    justifyContent: "center",
    paddingLeft: 4,
    paddingRight: GAP,
  },
  actionPressed: { opacity: 0.6 },
  actionLabel: { color: colors.toastAction },
}));

const ToastView = ({ message, data: { detail, action }, open, onHide }) => {
  const style = useStyle();
  return (
    <View role="alert" style={style.toast}>
      <View style={style.words}>
        <Text style={style.message}>{message}</Text>
        {detail && (
          <Text small style={style.message}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          style={style.action}
          pressedStyle={style.actionPressed}
          disabled={!open}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <Text bold style={style.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

/** The toasts that no tap asked for. They wait for the provider, which is empty at first. */
const Notices = () => {
  const isReady = Boolean(useToast().show);
  const notice = useStorageHealth((health) => health.notice);

  useEffect(() => {
    if (!isReady || !notice) return;
    showToast(notice.message, {
      slot: "storage",
      placement: "top",
      duration: 6000,
    });
    useStorageHealth.setState({ notice: null });
  }, [isReady, notice]);

  useEffect(
    () =>
      onNewVersion((restart) =>
        showToast("A new version is ready.", {
          slot: "version",
          placement: "top",
          action: { label: "Restart", onPress: restart },
        }),
      ),
    [],
  );

  return null;
};

export const Toasts = ({ children }) => {
  const insets = useSafeAreaInsets();
  // The library keeps clear of the system's bars on iOS only.
  const { top, bottom } =
    Platform.OS === "android" ? insets : { top: 0, bottom: 0 };
  return (
    <ToastProvider
      offsetTop={top + BELOW_TITLE}
      offsetBottom={bottom + GAP}
      animationDuration={120}
      swipeEnabled={false}
      renderToast={(toast) => <ToastView {...toast} />}
    >
      {children}
      <Notices />
    </ToastProvider>
  );
};
