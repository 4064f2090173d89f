import { OverlayHost, ScrollScreen, Sheet, Text, useShowToast, Button } from "@rodbook/ui";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const WINDOW_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function TestHost({ children }) {
  return (
    <SafeAreaInsetsContext value={WINDOW_INSETS}>
      <OverlayHost>
        <Text>Screen</Text>
        {children}
      </OverlayHost>
    </SafeAreaInsetsContext>
  );
}

function TestSheet({ title }) {
  const showToast = useShowToast();
  return (
    <Sheet title={title} onClose={() => {}}>
      <Button label="Save" onPress={() => showToast({ message: "Saved" })} />
    </Sheet>
  );
}

const renderInHost = (element) => render(element, { wrapper: TestHost });

function getBottomPadding(element) {
  return StyleSheet.flatten(element.props.style)?.paddingBottom ?? getBottomPadding(element.parent);
}

describe("screen readers", () => {
  test("reach only the top overlay", () => {
    renderInHost(
      <>
        <TestSheet title="Lower" />
        <TestSheet title="Upper" />
      </>,
    );

    expect(screen.getByText(/Screen|Lower|Upper/)).toHaveTextContent("Upper");
  });

  test("reach the screen after the overlay closes", () => {
    renderInHost(<TestSheet title="Note" />);

    screen.rerender(<></>);

    expect(screen.getByText("Screen")).toBeOnTheScreen();
  });

  test("reach a toast over an overlay", () => {
    renderInHost(<TestSheet title="Note" />);

    fireEvent.press(screen.getByLabelText("Save"));

    expect(screen.getByText("Saved")).toBeOnTheScreen();
  });
});

describe("insets", () => {
  test("a sheet that opens from a tab uses the window's", () => {
    renderInHost(
      <SafeAreaInsetsContext value={{ ...WINDOW_INSETS, bottom: 83 }}>
        <TestSheet title="Note" />
      </SafeAreaInsetsContext>,
    );

    expect(getBottomPadding(screen.getByLabelText("Save"))).toBe(50);
  });

  test("a scrolling screen adds the bottom one on Android only", () => {
    renderInHost(
      <ScrollScreen>
        <Text>Content</Text>
      </ScrollScreen>,
    );

    expect(getBottomPadding(screen.getByText("Content"))).toBe(
      Platform.select({ ios: 24, android: 58 }),
    );
  });
});
