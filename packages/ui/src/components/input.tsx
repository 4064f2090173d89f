import { createInput } from "@gluestack-ui/core/input/creator";
import type { ComponentType, ReactNode, Ref } from "react";
import { Pressable, TextInput, View, type TextInputProps } from "react-native";

import { useThemeColor } from "../theme/colors";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

const BaseInput = createInput({ Root: View, Icon, Slot: Pressable, Input: TextInput });
// gluestack types the field's ref as its props; at run time it is the TextInput.
const BaseTextInput = BaseInput.Input as ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

export interface InputProps extends TextInputProps {
  /** The accessible name. Wrap the input in a `Field` to show it. */
  label: string;
  isInvalid?: boolean;
  /** A unit shown after the text. */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid = false,
  suffix,
  leading,
  trailing,
  ...props
}: InputProps): ReactNode {
  const placeholderColor = useThemeColor("muted-foreground");
  const borderClasses = isInvalid
    ? "border-destructive"
    : "border-card data-[focus=true]:border-primary";
  return (
    <BaseInput
      isInvalid={isInvalid}
      className={`min-h-14 flex-row items-center rounded-2xl border-2 bg-card ${borderClasses}`}
    >
      {leading ? <View className="pl-3.5">{leading}</View> : null}
      <BaseTextInput
        {...props}
        aria-label={label}
        placeholderTextColor={placeholderColor}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={`min-w-0 flex-1 px-3.5 py-3 font-body text-input text-foreground ${props.multiline ? "min-h-24" : ""}`}
      />
      {suffix ? (
        <Text color="muted-foreground" className="pr-3.5">
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </BaseInput>
  );
}

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ placeholder, value, onChangeText }: SearchInputProps): ReactNode {
  return (
    <Input
      label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" color="muted-foreground" />}
      trailing={
        value !== "" && (
          <IconButton
            icon="close"
            label="Clear search"
            color="muted-foreground"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
