import type { ProjectWithRole } from "@rodbook/client/projects";
import { Button, Message, NoticeLine, TONE_BACKGROUND_CLASSES, TONE_COLORS } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTicketStatus } from "../use-tickets";

interface TicketWarningProps {
  project: ProjectWithRole;
  /** Shows one line from edge to edge, for a screen that does not scroll. */
  isCompact?: boolean;
}

/** Says that no ticket is valid today or that the last one is about to expire; otherwise nothing. */
export function TicketWarning({ project, isCompact = false }: TicketWarningProps): ReactNode {
  const status = useTicketStatus(project.id);
  if (!status || status.kind === "valid") return null;

  const tone = status.kind === "noneValid" ? "error" : "warning";
  if (!isCompact) {
    return (
      <Message tone={tone} icon="calendar-alert" text={status.message}>
        {project.role !== "unassigned" && (
          <Button
            variant="plain"
            label="Add new ticket"
            onPress={() => router.navigate(`/tickets/new?projectId=${project.id}`)}
          />
        )}
      </Message>
    );
  }
  return (
    <View className={`mb-1 px-4 py-0.5 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <NoticeLine icon="calendar-alert" color={TONE_COLORS[tone]} text={status.summary} />
    </View>
  );
}
