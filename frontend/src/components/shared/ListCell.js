// A phone's screen reader goes by position, so FlashList's own cell will do.
export const ListCell = undefined;
