import { SignOffRepository, type BoreContent } from "@rodbook/client/sign-offs";
import { SIGN_OFF_ROLE_LABELS, type Project } from "@rodbook/domain";
import { computeContentHash, normalizeSignature, type SignOffState } from "@rodbook/reports";
import { Button, ListRow, Text } from "@rodbook/ui";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../../components/missing-record-screen";
import { FormScreen } from "../../forms/form-screen";
import { TextField } from "../../forms/text-field";
import { useDraftForm } from "../../forms/use-draft-form";
import { useAccount, useRepository } from "../../state/account-context";
import { useProject } from "../projects/use-projects";
import { ExportStatus } from "../reports/components/export-status";
import { exportBoreLog } from "../reports/create-exports";
import { useExporter } from "../reports/use-exporter";
import { SignatureField } from "./components/signature-field";
import { SignedContentSummary } from "./components/signed-content-summary";
import { createSignOffSchema } from "./sign-off-form";
import { useBoreContent, useSignOffStates } from "./use-sign-offs";

interface SignOffFormProps {
  content: BoreContent;
  project: Project;
  state: SignOffState;
}

function SignOffForm({ content, project, state: { role, signOff } }: SignOffFormProps): ReactNode {
  const { user } = useAccount();
  const repository = useRepository(SignOffRepository);
  const exporter = useExporter();
  const boreLogId = content.boreLog.id;
  const contentHash = computeContentHash(content);
  const form = useDraftForm({
    draftKey: `signOff:${boreLogId}:${role}`,
    schema: createSignOffSchema(contentHash),
    initialValues: {
      signerName: role === "foreman" ? user.name : (signOff?.signerName ?? ""),
      signature: null,
    },
    onSave: ({ signerName, signature }) =>
      repository.createSignOff({
        projectId: project.id,
        boreLogId,
        role,
        signerName,
        strokes: normalizeSignature(signature.strokes),
        contentHash: signature.contentHash,
      }),
  });

  function previewLog(): void {
    exporter.startExport("preview", (context) => exportBoreLog(project.id, boreLogId, context));
  }

  async function signLog(): Promise<void> {
    if (await form.saveForm()) router.back();
  }

  return (
    <FormScreen title={`${SIGN_OFF_ROLE_LABELS[role]} Sign-off`} saveLabel="Sign" form={form}>
      {/* On iOS, a stroke to the right could start the back swipe. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SignedContentSummary content={content} project={project}>
        <ListRow
          icon="file-eye-outline"
          title="Read the full log"
          color="primary"
          onPress={previewLog}
        />
      </SignedContentSummary>
      <ExportStatus exporter={exporter} />
      <TextField
        control={form.control}
        name="signerName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SignatureField form={form} contentHash={contentHash} />
      <Text color="muted-foreground" className="px-1">
        You are signing the bore details, rods and crossings. If any of them is edited later, the
        log says so in place of your signature.
      </Text>
      <Button label="Sign bore log" icon="draw-pen" onPress={signLog} />
    </FormScreen>
  );
}

export function SignOffScreen({ boreLogId, role }: { boreLogId: string; role: string }): ReactNode {
  const content = useBoreContent(boreLogId);
  const project = useProject(content?.boreLog.projectId ?? "");
  const state = useSignOffStates(boreLogId).find((candidate) => candidate.role === role);
  if (!content || !project || !state) return <MissingRecordScreen noun="bore" />;
  return (
    <SignOffForm key={`${boreLogId}:${role}`} content={content} project={project} state={state} />
  );
}
