/** A browser says when a word is being composed, so the caret's place does not matter. */
export const useCaretHold = (editor, name) => ({ onBlur: () => editor.release(name) });
