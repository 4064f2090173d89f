import { createContext, type ReactNode } from "react";

/** Carries the History button from `SiteRecordScreen`, past each kind's own form, to the page. */
export const HistorySlotContext = createContext<ReactNode>(null);
