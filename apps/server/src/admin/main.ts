import { Command } from "commander";

import { reportFailure } from "../report-failure";
import { registerAccountCommands } from "./account-commands";
import { registerProjectCommands } from "./project-commands";

const program = new Command("admin")
  .description("Manage Rodbook's companies, accounts and assignments in DATABASE_URL.")
  .option("--json", "print only JSON")
  .configureHelp({ showGlobalOptions: true });

registerAccountCommands(program);
registerProjectCommands(program);

program.parseAsync().catch(reportFailure);
