import type { ProjectWithRole } from "@rodbook/client/projects";
import type { SiteEntity } from "@rodbook/client/site-records";
import { formatNumber } from "@rodbook/domain";
import { Divider } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SectionRow } from "../../projects/components/section-row";
import { useProjectTotals } from "../../projects/use-project-totals";
import { RESTORATION_KIND } from "../../restorations/restoration-kind";
import { TIE_IN_KIND } from "../../tie-ins/tie-in-kind";
import { TRAFFIC_PLAN_KIND } from "../../traffic-plans/traffic-plan-kind";
import { UTILITY_KIND } from "../../utilities/utility-kind";
import { VAULT_KIND } from "../../vaults/vault-kind";
import { getNewRecordRoute, type SiteRecordKind } from "../site-record-kind";
import { useSiteRecords } from "../use-site-records";

function describeCount(count: number, label: string): string | null {
  return count > 0 ? `${formatNumber(count)} ${label}` : null;
}

function SiteSectionRow<E extends SiteEntity>({
  kind,
  project,
  description,
}: {
  kind: SiteRecordKind<E>;
  project: ProjectWithRole;
  description?: string | null;
}): ReactNode {
  const records = useSiteRecords(kind.entity, project.id);
  return (
    <SectionRow
      project={project}
      icon={kind.icon}
      title={kind.listTitle}
      count={records.length}
      description={description}
      addLabel={`Add ${kind.noun}`}
      onOpen={() => router.navigate(`/projects/${project.id}/${kind.routeSegment}`)}
      onAdd={() => router.navigate(getNewRecordRoute(kind, project.id))}
    />
  );
}

export function SiteSectionRows({ project }: { project: ProjectWithRole }): ReactNode {
  const { utilityCount, potholedCount } = useProjectTotals(project);
  const damagedCount = useSiteRecords("vaultInspection", project.id).filter(
    ({ condition }) => condition === "damaged",
  ).length;
  const pendingCount = useSiteRecords("restoration", project.id).filter(
    ({ status }) => status === "pending",
  ).length;
  return (
    <>
      <SiteSectionRow
        kind={UTILITY_KIND}
        project={project}
        description={describeCount(utilityCount - potholedCount, "not potholed")}
      />
      <Divider />
      <SiteSectionRow kind={TIE_IN_KIND} project={project} />
      <Divider />
      <SiteSectionRow
        kind={VAULT_KIND}
        project={project}
        description={describeCount(damagedCount, "damaged")}
      />
      <Divider />
      <SiteSectionRow kind={TRAFFIC_PLAN_KIND} project={project} />
      <Divider />
      <SiteSectionRow
        kind={RESTORATION_KIND}
        project={project}
        description={describeCount(pendingCount, "pending")}
      />
    </>
  );
}
