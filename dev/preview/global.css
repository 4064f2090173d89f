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
