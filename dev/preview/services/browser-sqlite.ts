import type { SqlConnection, SqlValue } from "@rodbook/client";
import { createStore, entries, set } from "idb-keyval";
import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

/** Returns an opener of in-memory databases that are copied to IndexedDB after each write. */
export async function createDatabaseOpener(): Promise<(fileName: string) => SqlConnection> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const fileStore = createStore("rodbook-databases", "files");
  const bytesByFileName = new Map(await entries<string, Uint8Array>(fileStore));

  return function openDatabase(fileName) {
    const database = new Database(bytesByFileName.get(fileName));
    let saveTimer: number | undefined;

    // Exporting ends an open transaction, so it waits until the current task is done.
    function scheduleSave(): void {
      window.clearTimeout(saveTimer);
      saveTimer = window.setTimeout(() => void set(fileName, database.export(), fileStore), 0);
    }

    return {
      executeScript: (sql) => {
        database.exec(sql);
        scheduleSave();
      },
      runStatement: (sql, parameters) => {
        database.run(sql, parameters);
        scheduleSave();
      },
      selectRows: <Row>(sql: string, parameters: SqlValue[]) => {
        const statement = database.prepare(sql, parameters);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
    };
  };
}
