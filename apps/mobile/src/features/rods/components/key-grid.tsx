import { Icon, type IconName } from "@rodbook/ui";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { KeypadStore } from "../keypad-store";
import {
  createReadingInput,
  deleteCharacter,
  focusNextField,
  togglePitchSign,
  typeCharacter,
  type Reading,
} from "../reading-input";
import { useIsShortScreen } from "../use-is-short-screen";
import { DenseText } from "./dense-text";

const KEY_CLASSES = "flex-1 items-center justify-center rounded-lg active:bg-border";

function CharacterKey({
  text,
  label,
  onPress,
}: {
  text: string;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${KEY_CLASSES} bg-background`}
    >
      <DenseText variant="title" className="text-2xl">
        {text}
      </DenseText>
    </Pressable>
  );
}

interface CommandKeyProps {
  label: string;
  icon?: IconName;
  /** Null disables the key. */
  onPress: (() => void) | null;
}

function CommandKey({ label, icon, onPress }: CommandKeyProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className={`${KEY_CLASSES} bg-accent ${onPress ? "" : "opacity-40"}`}
    >
      {icon ? (
        <Icon name={icon} color="primary" size={26} />
      ) : (
        <DenseText variant="heading" color="primary">
          {label}
        </DenseText>
      )}
    </Pressable>
  );
}

interface KeyGridProps {
  keypadStore: KeypadStore;
  /** The reading that "Same" copies, or null at the first rod. */
  previousReading: Reading | null;
}

export function KeyGrid({ keypadStore, previousReading }: KeyGridProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const rowClasses = `flex-row gap-1.5 ${isShortScreen ? "h-12" : "h-14"}`;
  const copyPreviousReading =
    previousReading &&
    (() => keypadStore.editInput(({ unit }) => createReadingInput(previousReading, unit)));

  function renderCharacterKey(character: string): ReactNode {
    return (
      <CharacterKey
        key={character}
        text={character}
        label={character === "." ? "Decimal point" : character}
        onPress={() => keypadStore.editInput((input) => typeCharacter(input, character))}
      />
    );
  }

  return (
    <View className={isShortScreen ? "gap-1" : "gap-1.5"}>
      <View className={rowClasses}>
        {["1", "2", "3"].map(renderCharacterKey)}
        <CommandKey
          label="Backspace"
          icon="backspace-outline"
          onPress={() => keypadStore.editInput(deleteCharacter)}
        />
      </View>
      <View className={rowClasses}>
        {["4", "5", "6"].map(renderCharacterKey)}
        <CommandKey label="Same" onPress={copyPreviousReading} />
      </View>
      <View className={rowClasses}>
        {["7", "8", "9"].map(renderCharacterKey)}
        <CommandKey label="Next" onPress={() => keypadStore.editInput(focusNextField)} />
      </View>
      <View className={rowClasses}>
        <CharacterKey
          text="±"
          label="Plus or minus"
          onPress={() => keypadStore.editInput(togglePitchSign)}
        />
        {["0", "."].map(renderCharacterKey)}
        <CommandKey
          label="Hide keypad"
          icon="keyboard-close-outline"
          onPress={() => keypadStore.setOpen(false)}
        />
      </View>
    </View>
  );
}
