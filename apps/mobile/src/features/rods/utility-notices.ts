import {
  describeCrossing,
  describeCrossingDistance,
  describeUnplacedUtilities,
  describeUpcomingCrossing,
  describeViolation,
  formatCount,
  type BoreAnalysis,
  type UtilityType,
} from "@rodbook/domain";

/** More notices would leave a 640 pt screen with under two rows of the rod table. */
const MAX_NOTICE_COUNT = 2;

export interface UtilityNotice {
  text: string;
  isWarning: boolean;
  /** Set if the notice is about one upcoming crossing. */
  utilityType?: UtilityType;
}

interface MergeableNotice extends UtilityNotice {
  shortText: string;
}

function listViolationNotices({ crossings, rods, unit }: BoreAnalysis): MergeableNotice[] {
  return crossings
    .filter(({ isViolation, rodIndex }) => isViolation && rodIndex === rods.length - 1)
    .map((crossing) => ({
      text: describeViolation(crossing, unit),
      shortText: `${describeCrossing(crossing, unit)} too close`,
      isWarning: true,
    }));
}

function listUpcomingNotices({ upcomingCrossings, unit }: BoreAnalysis): MergeableNotice[] {
  return upcomingCrossings.map((upcomingCrossing) => {
    const { crossing, utility } = upcomingCrossing;
    const distanceText = describeCrossingDistance(upcomingCrossing, unit);
    return {
      text: describeUpcomingCrossing(upcomingCrossing, unit),
      shortText: crossing.potholed ? distanceText : `${distanceText}, not potholed`,
      isWarning: !crossing.potholed,
      utilityType: utility.type,
    };
  });
}

function listUnplacedNotices({ unplacedUtilities }: BoreAnalysis): MergeableNotice[] {
  const text = describeUnplacedUtilities(unplacedUtilities.length);
  const shortText = `${formatCount(unplacedUtilities.length, "utility", "utilities")} not placed`;
  return text ? [{ text, shortText, isWarning: false }] : [];
}

/**
 * Returns the last rod's violations, the upcoming crossings and the unplaced utilities. Those past
 * `MAX_NOTICE_COUNT` are merged into the last notice; none is dropped.
 */
export function listUtilityNotices(analysis: BoreAnalysis): UtilityNotice[] {
  const notices = [
    ...listViolationNotices(analysis),
    ...listUpcomingNotices(analysis),
    ...listUnplacedNotices(analysis),
  ];
  if (notices.length <= MAX_NOTICE_COUNT) return notices;

  const mergedNotices = notices.slice(MAX_NOTICE_COUNT - 1);
  return [
    ...notices.slice(0, MAX_NOTICE_COUNT - 1),
    {
      text: mergedNotices.map(({ shortText }) => shortText).join(" · "),
      isWarning: mergedNotices.some(({ isWarning }) => isWarning),
    },
  ];
}
