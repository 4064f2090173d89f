import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import { useAccount } from "../state/account-context";
import { useLocalWrite } from "../state/use-local-write";
import { saveDraft } from "./save-draft";

export interface DraftFormOptions<Values, Output> {
  /** Unique to the record being edited, or to the parent of a new one. */
  draftKey: string;
  /** Parses each field to an output field of the same name. */
  schema: z.ZodType<Output, Values>;
  /** Read on the first render only. */
  initialValues: NoInfer<Values>;
  /** Fields whose initial value may differ next time, such as today's date. A draft keeps them. */
  volatileFields?: readonly (keyof NoInfer<Values>)[];
  /**
   * Writes the record, in the transaction that removes the draft. Update with `changes`, the
   * fields that the user edited: the others may be rounded for display or changed by a teammate.
   */
  onSave: (output: Output, changes: Partial<Output>) => void;
}

export interface DraftControls {
  hasChanges: boolean;
  /** Whether the form opened with a stored draft. */
  isRestored: boolean;
  /** Validates and saves, at most once despite a double tap. Resolves to whether this call saved. */
  saveForm(): Promise<boolean>;
  discardDraft(): void;
  /** Returns whether the form was saved or discarded. */
  isFinished(): boolean;
}

export type DraftForm<Values extends FieldValues, Output> = DraftControls &
  Pick<UseFormReturn<Values, unknown, Output>, "control" | "getValues" | "setValue" | "setFocus">;

/** Returns the fields of `source` at which `values` differs from `baseline`. */
function pickChangedFields<Source extends FieldValues>(
  source: Source,
  values: FieldValues,
  baseline: FieldValues,
): Partial<Source> {
  const changedEntries = Object.entries(source).filter(
    ([field]) => JSON.stringify(values[field]) !== JSON.stringify(baseline[field]),
  );
  return Object.fromEntries(changedEntries) as Partial<Source>;
}

/** A form whose edited fields are stored as the user types and restored after a kill. */
export function useDraftForm<Values extends FieldValues, Output extends FieldValues>({
  draftKey,
  schema,
  initialValues,
  volatileFields = [],
  onSave,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const { store } = useAccount();
  const runWrite = useLocalWrite();
  const isFinishedRef = useRef(false);
  const [baseline] = useState(initialValues);
  const [restoredDraft] = useState(() => store.drafts.getValue<Partial<Values>>(draftKey));
  const [hasChanges, setHasChanges] = useState(restoredDraft !== null);
  const { control, getValues, setValue, setFocus, subscribe, handleSubmit } = useForm<
    Values,
    unknown,
    Output
  >({
    resolver: zodResolver(schema),
    defaultValues: { ...baseline, ...restoredDraft } as DefaultValues<Values>,
  });

  const storeDraft = useEffectEvent((values: Values) => {
    if (isFinishedRef.current) return;
    const draft = pickChangedFields(values, values, baseline);
    const isChanged = Object.keys(draft).length > 0;
    for (const field of volatileFields) draft[field] = values[field];
    setHasChanges(isChanged);
    saveDraft(store, draftKey, isChanged ? draft : null);
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  async function saveForm(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit((output) => {
      if (isFinishedRef.current) return;
      isSaved = runWrite(() =>
        store.database.runInTransaction(() => {
          onSave(output, pickChangedFields(output, getValues(), baseline));
          store.drafts.deleteValue(draftKey);
        }),
      );
      isFinishedRef.current = isSaved;
    })();
    return isSaved;
  }

  function discardDraft(): void {
    isFinishedRef.current = true;
    saveDraft(store, draftKey, null);
  }

  return {
    control,
    getValues,
    setValue,
    setFocus,
    hasChanges,
    isRestored: restoredDraft !== null,
    saveForm,
    discardDraft,
    isFinished: () => isFinishedRef.current,
  };
}
