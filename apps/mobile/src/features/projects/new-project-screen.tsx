import { ProjectRepository } from "@rodbook/client/projects";
import { router } from "expo-router";
import { useRef, type ReactNode } from "react";

import { FormScreen } from "../../forms/form-screen";
import { useDraftForm } from "../../forms/use-draft-form";
import { useRepository } from "../../state/account-context";
import { ProjectFields } from "./components/project-fields";
import { getProjectFormValues, projectFormSchema } from "./project-form";

export function NewProjectScreen(): ReactNode {
  const projectRepository = useRepository(ProjectRepository);
  const projectIdRef = useRef("");
  const form = useDraftForm({
    draftKey: "project:new",
    schema: projectFormSchema,
    initialValues: getProjectFormValues(null),
    onSave: (settings) => {
      projectIdRef.current = projectRepository.createProject(settings).id;
    },
  });
  return (
    <FormScreen
      title="New Project"
      form={form}
      saveLabel="Create"
      onSaved={() => router.replace(`/projects/${projectIdRef.current}`)}
    >
      <ProjectFields control={form.control} />
    </FormScreen>
  );
}
