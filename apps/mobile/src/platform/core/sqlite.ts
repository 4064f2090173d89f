import type { SqlConnection } from "@rodbook/client";
import { Directory } from "expo-file-system";
import { openDatabaseSync } from "expo-sqlite";

import { getPrivateDirectory } from "./private-directory";

export function openDatabase(fileName: string): SqlConnection {
  const directory = new Directory(getPrivateDirectory(), "databases");
  const database = openDatabaseSync(fileName, {}, directory.uri);
  return {
    executeScript: (sql) => database.execSync(sql),
    runStatement: (sql, parameters) => void database.runSync(sql, parameters),
    selectRows: (sql, parameters) => database.getAllSync(sql, parameters),
  };
}
