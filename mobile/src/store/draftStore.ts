import { create } from 'zustand';
import { registerSessionCleanup } from './sessionStore';

/** The unsent text of each thread, by thread id, so that leaving a chat does not lose it. */
export const useDraftStore = create<Record<string, string>>(() => ({}));

registerSessionCleanup(() => useDraftStore.setState({}, true));

export function setDraft(threadId: string, text: string): void {
  useDraftStore.setState({ [threadId]: text });
}
