/** On phones, a multiline input that does not scroll grows with its text by itself. */
export const useGrowingInput = () => ({ scrollEnabled: false, textAlignVertical: "top" });
