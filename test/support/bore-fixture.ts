import type { TestDevice } from "./test-device";

/** Creates a project with one bore, and a level rod for each of `depthsIn`. */
export function createBoreFixture(device: TestDevice, { depthsIn = [], depthUnit = "ft_in" } = {}) {
  const projectId = device.projects.createProject({ name: "Maple Street", depthUnit }).id;
  const boreLogId = device.boreLogs.createBoreLog(projectId).id;
  const rodIds = depthsIn.map(
    (depthIn) => device.rods.appendRod(boreLogId, { depthIn, pitchPct: 0 }).id,
  );
  return { projectId, boreLogId, rodIds };
}

export function listDepthsIn(device: TestDevice, boreLogId: string) {
  return device.rods.listRods(boreLogId).map((rod) => rod.depthIn);
}
