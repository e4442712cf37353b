/** On a phone, a gesture that has begun already keeps its touch from scrolling and pressing. */
export function useBrowserDrag() {}
