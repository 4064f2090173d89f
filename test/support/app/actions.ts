import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

/** Returns the topmost control whose accessible name is `label`, once there is one. */
export async function findControl(label: string | RegExp) {
  return (await screen.findAllByLabelText(label)).at(-1);
}

/** A list ignores touches until its first layout is done. */
function isTouchable(element): boolean {
  const { pointerEvents, accessibilityState } = element.props;
  if (pointerEvents === "none" || accessibilityState?.disabled) return false;
  return !element.parent || isTouchable(element.parent);
}

function getTouchableControl(label: string | RegExp) {
  const control = screen.queryAllByLabelText(label).at(-1);
  if (!control) throw new Error(`No control is named ${label}`);
  if (!isTouchable(control)) throw new Error(`The control ${label} is disabled or ignores touches`);
  return control;
}

/** Presses the controls named `labels`, in order, each once it accepts touches. */
export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    await fireEventAsync.press(await waitFor(() => getTouchableControl(label)));
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await findControl(label), text);
}

export async function submitSignIn(login: string, password: string): Promise<void> {
  await fillField("Email or username", login);
  await fillField("Password", password);
  await pressControls("Sign in");
}

/** Presses the native back button. */
export async function goBack(): Promise<void> {
  await act(async () => router.back());
}

/** Returns the number on the Settings tab, or 0 if it has no badge. */
export function getBadgeCount(): number {
  const { props } = screen.getByLabelText(/^Settings tab/, { includeHiddenElements: true });
  return Number(/\d+/.exec(props.accessibilityLabel ?? props["aria-label"]) ?? 0);
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Waits until the rod table reads `expectedRows`, each as `Rod 1, depth 4′ 6″, pitch −2`. */
export async function expectRodRows(expectedRows: string[]): Promise<void> {
  const rowPattern = /^Rod \d+, depth .+?, pitch [^,]+/;
  await waitFor(() => {
    // A virtualized list positions its rows by offset, not by their order in the tree.
    const rows = screen
      .queryAllByLabelText(rowPattern)
      .map((row) => rowPattern.exec(row.props.accessibilityLabel)[0])
      .sort((left, right) => left.localeCompare(right, "en", { numeric: true }));
    expect(rows).toEqual(expectedRows);
  });
}
