import { readRecord } from "../../records";
import { analyzeBore } from "../bore-analysis";

/** Analyzes a bore of 10 ft rods in a feet-and-inches project; every omitted field is blank. */
export function analyzeTestBore({
  project = {},
  boreLog = {},
  rods = [],
  crossings = [],
  utilities = [],
  projectCrossings = [],
}) {
  return analyzeBore({
    project: readRecord("project", { depthUnit: "ft_in", ...project }),
    boreLog: readRecord("boreLog", { id: "bore", rodLengthFt: 10, ...boreLog }),
    rods: rods.map((rod, index) => readRecord("rod", { number: index + 1, ...rod })),
    crossings: crossings.map((crossing) =>
      readRecord("crossing", { boreLogId: "bore", utilityId: "gas", potholed: true, ...crossing }),
    ),
    projectCrossings,
    utilities: utilities.map((utility) =>
      readRecord("utility", { id: "gas", type: "gas", alignment: "crossing", ...utility }),
    ),
  });
}

export function createRodsAtDepths(depthsIn) {
  return depthsIn.map((depthIn) => ({ depthIn }));
}
