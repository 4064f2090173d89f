import { getUtilityColorHex, type AnalyzedRod, type BoreAnalysis } from "@rodbook/domain";
import { ColorDot, NoticeLine } from "@rodbook/ui";
import type { ReactNode } from "react";

import { listUtilityNotices, type UtilityNotice } from "../utility-notices";

function UtilityNoticeLine({ notice }: { notice: UtilityNotice }): ReactNode {
  const { text, isWarning, utilityType } = notice;
  if (utilityType) {
    return (
      <NoticeLine
        leading={<ColorDot colorHex={getUtilityColorHex(utilityType)} />}
        color={isWarning ? "warning" : "foreground"}
        text={text}
      />
    );
  }
  if (isWarning) return <NoticeLine icon="alert" color="warning" text={text} />;
  return <NoticeLine icon="pipe" color="muted-foreground" text={text} />;
}

interface KeypadNoticesProps {
  analysis: BoreAnalysis;
  editedRod: AnalyzedRod | undefined;
}

/** Shows the hints of the rod being edited, or else the utilities near the drill head. */
export function KeypadNotices({ analysis, editedRod }: KeypadNoticesProps): ReactNode {
  if (editedRod) {
    return editedRod.hints.map(({ message }, index) => (
      <NoticeLine key={index} icon="alert" color="warning" text={message} />
    ));
  }
  return listUtilityNotices(analysis).map((notice, index) => (
    <UtilityNoticeLine key={index} notice={notice} />
  ));
}
