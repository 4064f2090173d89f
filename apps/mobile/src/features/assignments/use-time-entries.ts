import { TimeEntryRepository, type EntryProject, type Workday } from "@rodbook/client/time-entries";
import type { DateRange, TimeEntry } from "@rodbook/domain";

import { useRepository } from "../../state/account-context";
import { useLocalQuery } from "../../state/use-local-query";
import { useUndoableWrite } from "../../state/use-local-write";

export function useTimeEntries(range: DateRange): TimeEntry[] {
  const repository = useRepository(TimeEntryRepository);
  return useLocalQuery({
    queryKey: ["timeEntries", range],
    topics: ["timeEntry"],
    readData: () => repository.listEntries(range),
  });
}

export function useTimeEntry(entryId: string): TimeEntry | null {
  const repository = useRepository(TimeEntryRepository);
  return useLocalQuery({
    queryKey: ["timeEntry", entryId],
    topics: ["timeEntry"],
    readData: () => repository.getEntry(entryId),
  });
}

export function useEntryProject(projectId: string | null): EntryProject | null {
  const repository = useRepository(TimeEntryRepository);
  return useLocalQuery({
    queryKey: ["entryProject", projectId],
    topics: ["project", "projectMember"],
    readData: () => (projectId ? repository.getEntryProject(projectId) : null),
  });
}

export function useWorkdayToCopy(date: string): Workday | null {
  const repository = useRepository(TimeEntryRepository);
  return useLocalQuery({
    queryKey: ["workdayToCopy", date],
    topics: ["timeEntry"],
    readData: () => repository.findWorkdayToCopy(date),
  });
}

/** Returns a function that deletes an entry, offers Undo, and returns whether it succeeded. */
export function useDeleteEntry(): (entryId: string) => boolean {
  const repository = useRepository(TimeEntryRepository);
  const runUndoableWrite = useUndoableWrite();
  return function deleteEntry(entryId) {
    return runUndoableWrite({
      write: () => repository.deleteEntries([entryId]),
      undo: () => repository.restoreEntries([entryId]),
      message: "Entry deleted",
    });
  };
}
