import { buildCloseOutPdf } from "@rodbook/reports";

import { setTimeZone } from "../support/time-zone";
import { buildSampleSnapshot } from "./sample-project";

// The sample's rods were logged on 2025-06-02 from 14:00 UTC.
test.each([
  ["Pacific/Honolulu", "2025-06-02", "30 ft"],
  ["Pacific/Auckland", "2025-06-02", "0 ft"],
  ["Pacific/Auckland", "2025-06-03", "30 ft"],
])("in %s, the daily report of %s totals %s", (timeZone, date, expectedFootage) => {
  setTimeZone(timeZone);

  const { printOptions } = buildCloseOutPdf({
    companyName: "Prairie Boring",
    snapshot: buildSampleSnapshot({ rodCount: 3 }),
    photoDataUris: new Map(),
    sections: ["quantities"],
    dateRange: { firstDate: date, lastDate: date },
  });

  expect(printOptions.html).toContain(`>${expectedFootage}<`);
});
