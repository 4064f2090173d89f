@import "../../apps/mobile/global.css";

@source "../../apps/mobile/src";
@source "../stand-ins";

/* Text sizes follow the "Large text" control. Text marked as dense stops at 130%, as on a phone. */
#root * {
  --text-scale: var(--font-scale);
  --text-sm: calc(14px * var(--text-scale));
  --text-base: calc(16px * var(--text-scale));
  --text-lg: calc(18px * var(--text-scale));
  --text-xl: calc(20px * var(--text-scale));
  --text-2xl: calc(24px * var(--text-scale));
  --text-3xl: calc(30px * var(--text-scale));
  --text-input: calc(17px * var(--text-scale));
}

#root .dense {
  --text-scale: min(var(--font-scale), 1.3);
}

/* A phone draws no focus outline around a text field or a dialog. */
#root :is(input, textarea, [role="dialog"]) {
  outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#root div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: white !important;
}

/* A native header truncates its title before its buttons; the web one reserves room for one only. */
#root div:has(> h1[dir]:only-child):has(+ div [role="button"]) {
  flex-shrink: 1;
}

#root div:has(> h1[dir]:only-child) + div:has([role="button"]) {
  min-width: fit-content;
}
