import { atom, useSetAtom } from "jotai";

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const messageAtom = atom<Message | null>(null);

/** Shows a snackbar, which stays in view when the screen changes. */
export function useShowMessage(): (message: Message) => void {
  return useSetAtom(messageAtom);
}
