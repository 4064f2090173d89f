import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Circle } from "react-native-svg";

import { expectText, findControl, pressControls } from "../support/app";
import { createBore } from "../support/app/bore-editor";

describe("the profile", () => {
  async function openProfile() {
    const bore = await createBore({ depthsIn: [60, 61, 62, 63, 64, 65, 66, 67] });
    await bore.openEditor();
    await pressControls("Profile");
    await fireEventAsync(screen.getByTestId("profile-chart"), "layout", {
      nativeEvent: { layout: { width: 358, height: 270 } },
    });
    return bore;
  }

  async function fireGesture(testId: string, events: object[]) {
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  }

  async function tapRodMarker(rodIndex: number) {
    const { cx, cy } = screen.UNSAFE_getAllByType(Circle)[rodIndex].props;
    await fireGesture("profile-tap", [
      { state: State.BEGAN },
      { state: State.ACTIVE, x: cx, y: cy },
    ]);
  }

  test("grows with a new rod", async () => {
    const { phone, boreLogId } = await openProfile();

    phone.rods.appendRod(boreLogId, { depthIn: 68 });

    expect(await findControl("Profile of 9 rods, showing 0+00 to 0+90")).toBeOnTheScreen();
  });

  test("a tap on a point reads its rod", async () => {
    await openProfile();

    await tapRodMarker(2);

    await expectText("Rod 3 at 0+30");
    await expectText("5′ 2″ deep · pitch 0%");
  });

  test("Edit loads the tapped rod into the keypad", async () => {
    await openProfile();
    await tapRodMarker(2);

    await pressControls("Edit rod 3");

    expect(await findControl("Inches")).toHaveAccessibilityValue({ text: "2" });
  });

  test("a pinch zooms around its focus", async () => {
    await openProfile();

    await fireGesture("profile-pinch", [{ scale: 1 }, { scale: 1 }, { scale: 2, focalX: 0 }]);

    expect(await findControl(/showing 0\+00 to 0\+40$/)).toBeOnTheScreen();
  });

  test("a drag pans a zoomed profile, up to the drill head", async () => {
    await openProfile();
    await pressControls("Zoom in");

    await fireGesture("profile-pan", [
      { translationX: 0 },
      { translationX: 0 },
      { translationX: -1000 },
    ]);

    expect(await findControl(/showing 0\+40 to 0\+80$/)).toBeOnTheScreen();
  });
});
