import {
  describeNextCrossing,
  describeUnplacedUtilities,
  getUtilityColorHex,
  type AnalyzedRod,
  type BoreAnalysis,
} from "@rodbook/domain";
import { ColorDot, NoticeLine } from "@rodbook/ui";
import type { ReactNode } from "react";

interface KeypadNoticesProps {
  analysis: BoreAnalysis;
  editedRod: AnalyzedRod | undefined;
}

/** Shows the hints of the rod being edited, or else what lies ahead of the drill head. */
export function KeypadNotices({ analysis, editedRod }: KeypadNoticesProps): ReactNode {
  const { nextCrossing, unplacedUtilities, unit } = analysis;
  if (editedRod) {
    return editedRod.hints.map(({ kind, message }) => (
      <NoticeLine key={kind} icon="alert" color="warning" text={message} />
    ));
  }
  if (nextCrossing) {
    return (
      <NoticeLine
        leading={<ColorDot colorHex={getUtilityColorHex(nextCrossing.utility.type)} />}
        color={nextCrossing.crossing.potholed ? "foreground" : "warning"}
        text={describeNextCrossing(nextCrossing, unit)}
      />
    );
  }
  const unplacedText = describeUnplacedUtilities(unplacedUtilities.length);
  return unplacedText && <NoticeLine icon="pipe" color="muted-foreground" text={unplacedText} />;
}
