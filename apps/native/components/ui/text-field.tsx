import { clsx } from "clsx";
import { useState, type ComponentProps, type ReactNode } from "react";
import { Platform, TextInput, View } from "react-native";

import { usePalette } from "@/contexts/palette-context";

import { FieldError } from "./field-error";
import { getTextClassName, Text } from "./text";

type PlainTextInputProps = ComponentProps<typeof TextInput> & { label: string };

/** An input in the app's type and colours, without a frame. */
export function PlainTextInput({ label, className, ...props }: PlainTextInputProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      selectionColor={Platform.select({ ios: palette.accent })}
      selectionHandleColor={palette.accent}
      maxFontSizeMultiplier={2}
      keyboardAppearance={palette.scheme}
      textAlignVertical={props.multiline ? "top" : "center"}
      className={getTextClassName({
        className: ["min-w-0 p-0 text-[16px] text-foreground", className],
      })}
      style={{ fontVariant: ["lining-nums"], outlineWidth: 0, outlineStyle: "solid" }}
      {...props}
    />
  );
}

export type TextFieldProps = Omit<PlainTextInputProps, "onFocus" | "onBlur"> & {
  error?: string;
  hint?: string;
  trailing?: ReactNode;
};

/** `hint` is drawn opposite the label, and `className` styles the input itself. */
export function TextField({
  error,
  hint,
  trailing,
  className,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? "border-accent" : "border-border";
  return (
    <View className="gap-1.5">
      <View
        className={clsx(
          "flex-row items-center rounded-input border-2 bg-surface",
          error ? "border-danger" : idleBorder,
        )}
      >
        <View className="flex-1">
          <View aria-hidden className="flex-row justify-between gap-2 px-4 pt-2">
            <Text variant="caption" weight="semibold" color="muted" className="shrink">
              {props.label}
            </Text>
            {hint ? (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {/* A one-line input reaches up over its label, so that the whole frame takes a tap. */}
          <PlainTextInput
            {...props}
            className={clsx(
              // On a phone, the input's own `p-0` would override `px-4`.
              "pr-4 pb-2.5 pl-4",
              props.multiline ? "min-h-24 pt-0.5" : "-mt-[26px] pt-7",
              className,
            )}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        {trailing && <View className="pr-2">{trailing}</View>}
      </View>
      <FieldError message={error} />
    </View>
  );
}
