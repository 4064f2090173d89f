import { Command } from "commander";

import { reportFailure } from "../report-failure";
import { registerAccountCommands } from "./account-commands";
import { registerDiagnosticCommands } from "./diagnostic-commands";
import { registerExportCommands } from "./export-commands";
import { registerProjectCommands } from "./project-commands";

const program = new Command("admin")
  .description("Manage Rodbook's companies, accounts, assignments and exports in DATABASE_URL.")
  .option("--json", "print only JSON")
  .configureHelp({ showGlobalOptions: true });

registerAccountCommands(program);
registerProjectCommands(program);
registerExportCommands(program);
registerDiagnosticCommands(program);

program.parseAsync().catch(reportFailure);
