/** React Native passes on no keys outside a text field. */
export function usePrompterKeys() {}
