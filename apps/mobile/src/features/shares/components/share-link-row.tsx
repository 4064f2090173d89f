import type { ShareLink } from "@rodbook/client/shares";
import { formatTimestamp } from "@rodbook/domain";
import { Button, ConfirmSheet, Divider, Text, useShowToast } from "@rodbook/ui";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useServices } from "../../../state/app-context";
import { describeShareError } from "../describe-shares";

interface ShareLinkRowProps {
  link: ShareLink;
  projectName: string;
  onRevoke: () => Promise<void>;
}

export function ShareLinkRow({
  link: { url, expiresAt },
  projectName,
  onRevoke,
}: ShareLinkRowProps): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useMutation({
    mutationFn: onRevoke,
    onSuccess: () => showToast({ message: "Link revoked" }),
    onError: (error) => showToast({ message: describeShareError(error, "revoke the link") }),
  });

  function copyLink(text: string): void {
    services.copyText(text).then(
      () => showToast({ message: "Link copied" }),
      () => showToast({ message: "Could not copy the link. Use Send instead." }),
    );
  }

  function sendLink(): void {
    const message = `Add your own copy of ${projectName} in Rodbook:\n${url}`;
    services
      .shareText({ subject: projectName, message })
      .catch(() => showToast({ message: "Could not send the link. Use Copy instead." }));
  }

  return (
    <>
      <View className="gap-1 px-4 py-3">
        <Text variant="heading">Expires {formatTimestamp(expiresAt)}</Text>
        <Text color="muted-foreground" selectable={url !== null}>
          {url ?? "Not saved on this phone, so it cannot be sent from here."}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap justify-evenly py-1">
        {url && (
          <>
            <Button variant="plain" icon="send-outline" label="Send" onPress={sendLink} />
            <Button
              variant="plain"
              icon="content-copy"
              label="Copy"
              onPress={() => copyLink(url)}
            />
          </>
        )}
        <Button
          variant="plain"
          icon="link-variant-off"
          label="Revoke"
          isBusy={revocation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title="Revoke this link?"
          message="It stops working for everyone who has it. Copies that were already added stay."
          confirmLabel="Revoke link"
          isDestructive
          onConfirm={() => revocation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
