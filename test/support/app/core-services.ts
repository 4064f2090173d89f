import { JsTabNavigator } from "@rodbook/dev/stand-ins/js-tab-navigator";
import { createElement } from "react";
import { Platform, TextInput } from "react-native";

import type { TestDevice } from "../test-device";

function TextDateTimeField({ label, value, onChange }) {
  return createElement(TextInput, { "aria-label": label, value, onChangeText: onChange });
}

export function createTestCoreServices(device: TestDevice) {
  return {
    ...device.services,
    appVersion: "1.2.3",
    platform: Platform.OS,
    playHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    hideSplashScreen: jest.fn(),
    setWindowBackgroundColor: jest.fn(),
    DateTimeField: TextDateTimeField,
    TabNavigator: JsTabNavigator,
  };
}
