import type { ProjectWithRole } from "@rodbook/client/projects";
import type { SiteEntity } from "@rodbook/client/site-records";
import { formatNumber } from "@rodbook/domain";
import { Divider } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { SectionRow } from "../../projects/components/section-row";
import { RESTORATION_KIND } from "../../restorations/restoration-kind";
import { TIE_IN_KIND } from "../../tie-ins/tie-in-kind";
import { TRAFFIC_PLAN_KIND } from "../../traffic-plans/traffic-plan-kind";
import { UTILITY_KIND } from "../../utilities/utility-kind";
import { VAULT_KIND } from "../../vaults/vault-kind";
import { getNewRecordRoute, type SiteRecordKind } from "../site-record-kind";
import { useSiteRecords } from "../use-site-records";

function SiteSectionRow<E extends SiteEntity>({
  kind,
  project,
}: {
  kind: SiteRecordKind<E>;
  project: ProjectWithRole;
}): ReactNode {
  const { outstanding } = kind;
  const records = useSiteRecords(kind.entity, project.id);
  const outstandingCount = outstanding ? records.filter(outstanding.isOutstanding).length : 0;
  return (
    <SectionRow
      project={project}
      icon={kind.icon}
      title={kind.listTitle}
      count={records.length}
      description={
        outstanding && outstandingCount > 0
          ? `${formatNumber(outstandingCount)} ${outstanding.label}`
          : null
      }
      addLabel={`Add ${kind.noun}`}
      onOpen={() => router.navigate(`/projects/${project.id}/${kind.routeSegment}`)}
      onAdd={() => router.navigate(getNewRecordRoute(kind, project.id))}
    />
  );
}

export function SiteSectionRows({ project }: { project: ProjectWithRole }): ReactNode {
  return (
    <>
      <SiteSectionRow kind={UTILITY_KIND} project={project} />
      <Divider />
      <SiteSectionRow kind={TIE_IN_KIND} project={project} />
      <Divider />
      <SiteSectionRow kind={VAULT_KIND} project={project} />
      <Divider />
      <SiteSectionRow kind={TRAFFIC_PLAN_KIND} project={project} />
      <Divider />
      <SiteSectionRow kind={RESTORATION_KIND} project={project} />
    </>
  );
}
