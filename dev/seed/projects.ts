import type { AccountStore } from "@rodbook/client";
import { ProjectRepository } from "@rodbook/client/projects";

import type { SeedProjects } from "./seed-context";

export function seedProjects(store: AccountStore): SeedProjects {
  const projectRepository = new ProjectRepository(store);
  return {
    northgate: projectRepository.createProject({
      name: "Northgate Phase 2",
      jobNumber: "26-0977",
      depthUnit: "m",
    }),
    countyRoad: projectRepository.createProject({
      name: "County Road 12 Crossing",
      jobNumber: "27-0138",
      client: "Lakeside Water",
      depthUnit: "in",
      permitNumber: "ROW-27-0031",
      minDepthIn: 60,
      maxPitchChangePct: 7,
      minClearanceIn: 24,
    }),
    mapleStreet: projectRepository.createProject({
      name: "Maple Street Fiber",
      jobNumber: "27-0142",
      client: "Prairie Telecom",
      depthUnit: "ft_in",
      minDepthIn: 36,
      maxPitchChangePct: 8,
      minClearanceIn: 24,
    }),
  };
}
