import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../Button";
import { ToastArea } from "../feedback/ToastArea";
import { ArrowLeft } from "../icons";
import { setWindowTitle } from "../platform/host";
import { Text } from "../Text";
import { BAR_HEIGHT, useStyle } from "./Screen.style";
import { SCROLLING } from "./scrolling";
import { useColumn } from "./useColumn";

/**
 * The frame of every screen. `parent` is where Back leads when the screen was
 * opened directly, or null for no Back. The children scroll in the column,
 * unless the screen is `bare` and lays itself out. Toasts stand at the foot,
 * unless the screen has controls there and `placesToasts` in a ToastArea of its own.
 */
export const Screen = ({
  title,
  parent = "/",
  actions,
  bare,
  placesToasts,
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
        {!placesToasts && <ToastArea style={padding} />}
      </View>
    </KeyboardAvoidingView>
  );
};
