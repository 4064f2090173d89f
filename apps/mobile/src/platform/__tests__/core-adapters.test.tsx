import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { getNetworkStateAsync } from "expo-network";
import { renderRouter } from "expo-router/testing-library";
import { setItemAsync } from "expo-secure-store";
import { openDatabaseSync } from "expo-sqlite";
import { Platform } from "react-native";

import { parseApiUrl } from "../core/api-url";
import { NativeDateTimeField } from "../core/native-date-time-field";
import { NativeTabNavigator } from "../core/native-tab-navigator";
import { networkMonitor } from "../core/network-monitor";
import { openDatabase } from "../core/sqlite";
import { tokenStore } from "../core/token-store";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-file-system", () => {
  const { Directory } = jest.requireActual("expo-file-system");
  return { Directory, Paths: { document: new Directory("file:///container/Documents/") } };
});

test("databases are outside the directory that the iOS Files app shows", () => {
  openDatabase("device.db");

  const expectedPattern = Platform.select({
    ios: /^file:\/\/\/container\/Library\/Application%20Support\/databases/,
    android: /^file:\/\/\/container\/Documents\/databases/,
  });
  expect(openDatabaseSync).toHaveBeenCalledWith(
    "device.db",
    {},
    expect.stringMatching(expectedPattern),
  );
});

test("tokens are readable while the phone is locked", async () => {
  await tokenStore.write("value");

  expect(setItemAsync).toHaveBeenCalledWith("session", "value", {
    keychainAccessible: "afterFirstUnlock",
  });
});

test("a LAN with no internet counts as connected", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await networkMonitor.isConnected()).toBe(true);
});

test("a production build refuses an http address", () => {
  expect(() => parseApiUrl("http://rodbook.example.com", { requireHttps: true })).toThrow(
    "must be an https URL",
  );
});

test("the address loses its trailing slash", () => {
  expect(parseApiUrl(" https://rodbook.example.com/ ", { requireHttps: true })).toBe(
    "https://rodbook.example.com",
  );
});

test.each([
  ["date", "2027-01-08", "2027-03-14"],
  ["time", "06:00", "23:30"],
])("the %s picker reports the picked local value", (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<NativeDateTimeField mode={mode} label="Start" value={value} onChange={onChange} />);
  if (Platform.OS === "android") fireEvent.press(screen.getByRole("button"));
  const [pickerProps] = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  }).mock.lastCall;

  pickerProps.onValueChange({}, new Date(2027, 2, 14, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test("only a tab with badge text passes a badge to the native tab bar", async () => {
  const tabs = [
    { name: "index", label: "Projects", icon: "hard-hat" },
    { name: "settings", label: "Settings", icon: "cog-outline", badgeText: "4" },
  ];

  renderRouter({
    _layout: () => <NativeTabNavigator tabs={tabs} />,
    index: () => null,
    settings: () => null,
  });

  const nativeTabs = screen.UNSAFE_root.findAll(({ type }) => /^RNSTabsScreen/.test(type));
  expect(nativeTabs.map(({ props }) => props.badgeValue)).toEqual([undefined, "4"]);
});
