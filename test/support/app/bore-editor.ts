import { createBoreFixture } from "../bore-fixture";
import { createSignedInPhone } from "./test-phone";

/** Creates a bore with a 6 in hole on an offline phone. The app is not open yet. */
export async function createBore(options = {}) {
  const { phone } = await createSignedInPhone();
  phone.network.setOnline(false);
  const bore = createBoreFixture(phone, { depthsIn: [60, 66], ...options });
  phone.boreLogs.updateBoreLog(bore.boreLogId, { holeDiameterIn: 6 });
  return {
    phone,
    ...bore,
    openEditor: () => phone.openApp(`/bores/${bore.boreLogId}`),
    listRods: () => phone.rods.listRods(bore.boreLogId),
  };
}
