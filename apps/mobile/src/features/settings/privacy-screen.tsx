import { ListRow, RowGroup, ScrollScreen, Text } from "@rodbook/ui";
import type { ReactNode } from "react";

import { ScreenHeader } from "../../components/screen-header";

export function PrivacyScreen(): ReactNode {
  return (
    <ScrollScreen>
      <ScreenHeader title="Privacy" />
      <Text color="muted-foreground" className="px-1">
        Rodbook sends these to your company&apos;s server, linked to your account. It has no ads and
        no tracking.
      </Text>
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title="Location"
          description="The GPS points saved with your rods, records and photos. GPS is used only while the app is open."
        />
        <ListRow
          icon="card-account-details-outline"
          title="Contact info"
          description="Your name and email."
        />
        <ListRow
          icon="clipboard-text-outline"
          title="Your work"
          description="Bore logs, forms, signatures, photos, files and time entries."
        />
        <ListRow
          icon="tag-outline"
          title="Identifiers"
          description="Your account ID, and a random tag that tells your phones apart."
        />
        <ListRow
          icon="stethoscope"
          title="Diagnostics"
          description="When the app, a save or a sync fails: the kind of error, the time, the screen and the app version. Never your password or anything you entered."
        />
      </RowGroup>
    </ScrollScreen>
  );
}
