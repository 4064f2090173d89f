import { Emitter, type AccountStore } from "@rodbook/client";
import type { DepthUnit, Rod } from "@rodbook/domain";

import { saveDraft } from "../../forms/save-draft";
import {
  BLANK_READING,
  createReadingInput,
  isBlankInput,
  listReadingFields,
  type Reading,
  type ReadingError,
  type ReadingInput,
} from "./reading-input";

/** A rod that the keypad is editing, or inserting a rod above. */
export interface RodSelection {
  mode: "edit" | "insert";
  rodId: string;
  /** The rod's reading when it was selected. Only values that differ from it are saved. */
  originalReading: Reading;
  input: ReadingInput;
}

interface KeypadDraft {
  /** The next rod's reading. It is kept while another rod is selected. */
  appendInput: ReadingInput;
  selection: RodSelection | null;
}

export interface KeypadState extends KeypadDraft {
  isOpen: boolean;
  error: ReadingError | null;
}

function isEdited({ input, originalReading }: RodSelection): boolean {
  const originalInput = createReadingInput(originalReading, input.unit);
  return listReadingFields(input.unit).some((field) => input[field] !== originalInput[field]);
}

/** The keypad's state for one bore. It lives outside React so that a key press renders no table row. */
export class KeypadStore {
  readonly changes = new Emitter();
  private readonly draftKey: string;
  private state: KeypadState;

  constructor(
    private readonly store: AccountStore,
    boreLogId: string,
    private readonly unit: DepthUnit,
  ) {
    this.draftKey = `keypad:${boreLogId}`;
    const draft = store.drafts.getValue<KeypadDraft>(this.draftKey);
    // A half-typed reading keeps the unit that it was typed in.
    const appendInput =
      draft && !isBlankInput(draft.appendInput) ? draft.appendInput : this.createBlankInput();
    this.state = { appendInput, selection: draft?.selection ?? null, isOpen: true, error: null };
  }

  getState(): KeypadState {
    return this.state;
  }

  setOpen(isOpen: boolean): void {
    this.setState({ isOpen });
  }

  showError(error: ReadingError): void {
    this.setState({ error });
  }

  editInput(getNextInput: (input: ReadingInput) => ReadingInput): void {
    const { appendInput, selection } = this.state;
    if (selection)
      this.setState({ selection: { ...selection, input: getNextInput(selection.input) } });
    else this.setState({ appendInput: getNextInput(appendInput) });
    saveDraft(this.store, this.draftKey, {
      appendInput: this.state.appendInput,
      selection: this.state.selection,
    });
  }

  /**
   * A selection is stored only once it is typed in, so a rod that was merely viewed is not restored.
   * From then on no other replaces it, so that a stray touch cannot discard the typed reading.
   */
  selectRod(mode: RodSelection["mode"], rod: Rod): void {
    if (this.state.selection && isEdited(this.state.selection)) {
      this.setState({ isOpen: true, error: { message: "Save or cancel this reading first." } });
      return;
    }
    const input = mode === "edit" ? createReadingInput(rod, this.unit) : this.createBlankInput();
    this.clearSelection();
    this.setState({
      isOpen: true,
      selection: { mode, rodId: rod.id, originalReading: input.loadedReading, input },
    });
  }

  clearSelection(): void {
    if (!this.state.selection) return;
    this.setState({ selection: null });
    saveDraft(this.store, this.draftKey, { appendInput: this.state.appendInput, selection: null });
  }

  /**
   * Runs `writeRod` and clears the saved reading's draft in one transaction, so that a kill can
   * neither lose the reading nor offer it again. If that throws, the typed reading stays.
   */
  commitInput<Result>(writeRod: () => Result): Result {
    const appendInput = this.state.selection ? this.state.appendInput : this.createBlankInput();
    const draft: KeypadDraft = { appendInput, selection: null };
    const result = this.store.database.runInTransaction(() => {
      if (isBlankInput(appendInput)) this.store.drafts.deleteValue(this.draftKey);
      else this.store.drafts.setValue(this.draftKey, draft);
      return writeRod();
    });
    this.setState(draft);
    return result;
  }

  private createBlankInput(): ReadingInput {
    return createReadingInput(BLANK_READING, this.unit);
  }

  private setState(changes: Partial<KeypadState>): void {
    this.state = { ...this.state, error: null, ...changes };
    this.changes.emit();
  }
}
