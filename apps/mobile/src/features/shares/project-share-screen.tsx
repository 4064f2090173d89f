import { formatCount, SHARE_LIFETIME_DAYS, type Project } from "@rodbook/domain";
import {
  Button,
  Card,
  ListScreen,
  Message,
  ScrollScreen,
  Spinner,
  Text,
  useShowToast,
} from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { ScreenHeader } from "../../components/screen-header";
import { useProject } from "../projects/use-projects";
import { SessionGate } from "./components/session-gate";
import { ShareLinkRow } from "./components/share-link-row";
import { describeMissingConnection, describeShareError, describeUploads } from "./describe-shares";
import { useShareLinks } from "./use-share-links";

function OwnerLinks({ project }: { project: Project }): ReactNode {
  const { links, creation, revokeLink, unsentCounts, isOnline } = useShareLinks(project.id);
  const showToast = useShowToast();
  const uploadsText = describeUploads(unsentCounts);
  const { rejectedChangeCount } = unsentCounts;

  function createLink(): void {
    creation.mutate(undefined, { onSuccess: () => showToast({ message: "Link created" }) });
  }

  const header = (
    <>
      {!isOnline && (
        <Message icon="cloud-off-outline" text={describeMissingConnection("create a link")} />
      )}
      <Card className="gap-1 p-4">
        <Text role="heading" variant="title">
          {project.name}
        </Text>
        <Text color="muted-foreground">
          Anyone in your company with the link can add their own copy for {SHARE_LIFETIME_DAYS}{" "}
          days. Their changes never reach yours.
        </Text>
        <Button
          label="Create link"
          icon="link-variant-plus"
          className="mt-3"
          isBusy={creation.isPending}
          onPress={createLink}
        />
      </Card>
      {isOnline && creation.error && (
        <Message tone="error" text={describeShareError(creation.error, "create a link")} />
      )}
      {uploadsText && <Message icon="cloud-upload-outline" text={uploadsText} />}
      {rejectedChangeCount > 0 && (
        <Message
          tone="warning"
          text={`${formatCount(rejectedChangeCount, "change")} failed to send and will be missing from copies.`}
        >
          <Button variant="plain" label="Review" onPress={() => router.push("/failed-changes")} />
        </Message>
      )}
      <Text role="heading" variant="label" color="muted-foreground" className="px-1 pt-1">
        Active links
      </Text>
      {isOnline && links.error && (
        <Message tone="warning" text={describeShareError(links.error, "load your links")}>
          <Button
            variant="plain"
            label="Try again"
            isBusy={links.isFetching}
            onPress={() => void links.refetch()}
          />
        </Message>
      )}
    </>
  );

  return (
    <ListScreen
      items={links.data ?? []}
      renderItem={(link) => (
        <ShareLinkRow link={link} projectName={project.name} onRevoke={() => revokeLink(link.id)} />
      )}
      header={header}
      emptyState={
        <View className="px-5">
          {links.isLoading && <Spinner />}
          {links.isSuccess && <Text color="muted-foreground">No active links.</Text>}
          {!isOnline && !links.isSuccess && (
            <Text color="muted-foreground">Your links show here when you have signal.</Text>
          )}
        </View>
      }
    />
  );
}

export function ProjectShareScreen({ projectId }: { projectId: string }): ReactNode {
  const project = useProject(projectId);
  if (!project) return <MissingRecordScreen noun="project" />;
  return (
    <>
      <ScreenHeader title="Share" />
      {project.role === "owner" ? (
        <SessionGate>
          <OwnerLinks project={project} />
        </SessionGate>
      ) : (
        <ScrollScreen>
          <Message icon="lock-outline" text="Only the project's owner can share it." />
        </ScrollScreen>
      )}
    </>
  );
}
