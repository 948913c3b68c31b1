import { router, useFocusEffect } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useCallback } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStorageHealth } from "../state/storageHealth";
import { IconButton } from "./Button";
import { setWindowTitle } from "./host";
import { BAR_HEIGHT, COLUMN_WIDTH, useStyle } from "./Screen.style";
import { Text } from "./Text";

/** What every scrolling view takes, so that the keyboard hides no field and swallows no tap. */
export const SCROLLING = {
  keyboardShouldPersistTaps: "handled",
  automaticallyAdjustKeyboardInsets: true,
  // The iPhone's number pad has no key that closes it.
  keyboardDismissMode: Platform.OS === "ios" ? "on-drag" : "none",
};

/**
 * The centred column: its `width`, the `padding` that makes it, and whether the
 * window `isLow`, as a phone on its side is.
 */
export const useColumn = (maxWidth = COLUMN_WIDTH) => {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const side = Math.max(width * 0.05, (width - maxWidth) / 2, left, right);
  return {
    width: width - 2 * side,
    padding: { paddingHorizontal: side },
    isLow: height < 500 && width > height,
    fontScale,
  };
};

const UnsavedWarning = () => {
  const style = useStyle();
  const reason = useStorageHealth(({ unsaved }) =>
    Object.values(unsaved).find(Boolean),
  );
  return (
    reason && (
      <Text role="alert" small tone="danger" style={style.warning}>
        {reason}
      </Text>
    )
  );
};

/**
 * The frame of every screen. `parent` is where Back leads when the screen was
 * opened directly, or null for no Back. The children scroll in the column,
 * unless the screen is `bare` and lays itself out.
 */
export const Screen = ({
  title,
  parent = "/",
  actions,
  bare,
  maxWidth,
  children,
}) => {
  const style = useStyle();
  const insets = useSafeAreaInsets();
  const { width, padding, isLow } = useColumn(maxWidth);
  const isTitleSmall = isLow || width < 320 || title.length > 14;

  useFocusEffect(useCallback(() => setWindowTitle(title), [title]));

  const goBack = () =>
    parent === "/" && router.canGoBack()
      ? router.back()
      : router.dismissTo(parent);

  return (
    <KeyboardAvoidingView
      role="main"
      // Android draws edge to edge, so its window does not shrink for the keyboard.
      behavior={Platform.OS === "android" ? "padding" : undefined}
      style={style.page}
    >
      <View style={[style.bar, { height: insets.top + BAR_HEIGHT }]} />
      <View style={padding}>
        <View style={[style.header, isLow && style.lowHeader]}>
          <View style={style.heading}>
            {parent && (
              <IconButton
                icon={ArrowLeft}
                label="Back"
                style={style.back}
                onPress={goBack}
              />
            )}
            <Text
              role="heading"
              bold
              maxFontSizeMultiplier={1.2}
              style={[style.title, isTitleSmall && style.smallTitle]}
            >
              {title}
            </Text>
          </View>
          <View style={style.actions}>{actions}</View>
        </View>
        <UnsavedWarning />
      </View>
      <View style={[style.body, { marginBottom: insets.bottom }]}>
        {bare ? (
          children
        ) : (
          <ScrollView
            {...SCROLLING}
            contentContainerStyle={[style.form, padding]}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};
