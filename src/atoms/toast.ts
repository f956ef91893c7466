import { atom } from "jotai";

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Setting a message shows it in place of the current one. */
export const toastAtom = atom<ToastMessage | null>(null);
