import { zodResolver } from "@hookform/resolvers/zod";
import { findShareToken } from "@rodbook/domain";
import { Button, Sheet } from "@rodbook/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { TextField } from "../../../forms/text-field";
import { useServices } from "../../../state/app-context";

const linkFormSchema = z.object({
  link: z
    .string()
    .transform(findShareToken)
    .pipe(z.string("No share link found. Paste the whole link or message.")),
});

function OpenLinkForm({ onClose }: { onClose: () => void }): ReactNode {
  const services = useServices();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { link: "" },
  });
  const openLink = handleSubmit(({ link: token }) => {
    onClose();
    router.navigate(`/accept-share/${token}`);
  });

  async function pasteLink(): Promise<void> {
    const text = await services.readClipboardText();
    if (text) setValue("link", text);
    await openLink();
  }

  return (
    <>
      <TextField
        control={control}
        name="link"
        label="Link"
        hint="Paste the link, or the whole message it came in."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button label="Paste" icon="content-paste" variant="card" onPress={pasteLink} />
      <Button label="Open link" onPress={openLink} />
    </>
  );
}

export function OpenLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Open a share link" onClose={onClose}>
      <OpenLinkForm onClose={onClose} />
    </Sheet>
  );
}
