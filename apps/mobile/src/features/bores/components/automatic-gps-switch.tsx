import { BoreLogRepository } from "@rodbook/client/bores";
import { RowGroup, SwitchRow } from "@rodbook/ui";
import type { ReactNode } from "react";

import { useRepository } from "../../../state/account-context";
import { useLocalWrite } from "../../../state/use-local-write";
import { LocationAccessMessage } from "../../location/components/location-access-message";
import { useLocationAccess, useRequestLocationAccess } from "../../location/use-location-access";
import { useIsAutomaticGpsEnabled } from "../use-automatic-gps";

export function AutomaticGpsSwitch({ boreLogId }: { boreLogId: string }): ReactNode {
  const boreLogRepository = useRepository(BoreLogRepository);
  const runWrite = useLocalWrite();
  const isEnabled = useIsAutomaticGpsEnabled(boreLogId);
  const access = useLocationAccess({ isEnabled });
  const requestLocationAccess = useRequestLocationAccess();

  function handleChange(isSwitchedOn: boolean): void {
    const isSaved = runWrite(() =>
      boreLogRepository.setAutomaticGpsEnabled(boreLogId, isSwitchedOn),
    );
    if (isSaved && isSwitchedOn) void requestLocationAccess();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="GPS with each rod"
          description="Add rod also saves this phone's position when it has a fix. Stand over the drill head."
          value={isEnabled}
          onChange={handleChange}
        />
      </RowGroup>
      {isEnabled && <LocationAccessMessage access={access} />}
    </>
  );
}
