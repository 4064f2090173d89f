@import "tailwindcss";
@import "uniwind";
@import "@rodbook/ui/theme.css";

@source "../../packages/ui/src";
