import { createStore } from 'zustand';
import { messageOf } from '../../../../domain/util/errors';
import { perApp } from '../../../services/Services';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  id: number;
  text: string;
  action?: ToastAction;
}

/** Reverses one edit. It must be idempotent, and throw a message for the user if it fails. */
type UndoStep = () => unknown;

export interface UndoOffer {
  /** Consecutive offers with the same key share one toast, whose Undo reverses them all. */
  groupKey: string;
  formatText(editCount: number): string;
  undo: UndoStep;
}

export interface ToastState {
  message: Toast | null;
  /** Separate from `message`, so that no message removes the offer. */
  undoToast: (Toast & { groupKey: string | null; steps: UndoStep[] }) | null;
  openSheetCount: number;
  /** The height of a bar above the tab bar, which toasts must not cover. */
  bottomInset: number;
  showMessage(text: string, action?: ToastAction): void;
  offerUndo(offer: UndoOffer): void;
  dismissToast(id: number): void;
}

export const useToastStore = perApp(() =>
  createStore<ToastState>((set, get) => {
    let lastId = 0;

    function showUndoToast(text: string, groupKey: string | null, steps: UndoStep[]): void {
      const action = { label: 'Undo', onPress: () => void runUndoSteps(steps) };
      set({ message: null, undoToast: { id: ++lastId, text, action, groupKey, steps } });
    }

    async function runUndoSteps(steps: UndoStep[]): Promise<void> {
      try {
        for (const step of steps) await step();
      } catch (error) {
        // The steps hold the only copy of what was removed, so they are offered again.
        showUndoToast(messageOf(error), null, steps);
      }
    }

    return {
      message: null,
      undoToast: null,
      openSheetCount: 0,
      bottomInset: 0,
      showMessage: (text, action) => set({ message: { id: ++lastId, text, action } }),
      offerUndo({ groupKey, formatText, undo }) {
        const { undoToast } = get();
        const steps = undoToast?.groupKey === groupKey ? [undo, ...undoToast.steps] : [undo];
        showUndoToast(formatText(steps.length), groupKey, steps);
      },
      // An action may have shown the next toast already.
      dismissToast: (id) =>
        set(({ message, undoToast }) => ({
          message: message?.id === id ? null : message,
          undoToast: undoToast?.id === id ? null : undoToast,
        })),
    };
  }),
);
