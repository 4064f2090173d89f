import "react-native-gesture-handler/jestSetup";

import mockNativeMethods from "@react-native/jest-preset/jest/MockNativeMethods";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// The theme's CSS is compiled by Metro, which Jest does not run.
jest.mock("uniwind", () => ({ ...jest.requireActual("uniwind"), useCSSVariable: () => "#808080" }));

// A virtualized list renders only the rows that fit its measured height.
const ROW_HEIGHT = 48;
const LIST_HEIGHT = 40 * ROW_HEIGHT;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  mockNativeMethods.measure.mockImplementation(function measureView(onMeasured) {
    onMeasured(0, 0, 390, this.props.onScroll ? LIST_HEIGHT : ROW_HEIGHT);
  });
  // Sync updates screens from real timers and sockets, outside any `act` scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
