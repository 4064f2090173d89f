import { describeUnplacedUtilities } from "@rodbook/domain";
import { Message } from "@rodbook/ui";
import type { ReactNode } from "react";

/** Keeps a profile that lacks crossings from being read as clear ground. */
export function UnplacedUtilitiesMessage({ utilityCount }: { utilityCount: number }): ReactNode {
  const text = describeUnplacedUtilities(utilityCount);
  return text && <Message tone="warning" icon="pipe" text={text} />;
}
