// Half an emoji is not valid text, and may not survive being stored or sent.
const splitsPair = (text, index) => text.codePointAt(index - 1) > 0xffff;

/** The one range of `was`, in UTF-16 units, that must give way to `text` to make `now`. */
export function changedRange(was, now) {
    const shorter = Math.min(was.length, now.length);
    let from = 0;
    while (from < shorter && was.charCodeAt(from) === now.charCodeAt(from)) from++;
    if (splitsPair(was, from)) from--;
    let kept = 0;
    while (
        from + kept < shorter &&
        was.charCodeAt(was.length - kept - 1) === now.charCodeAt(now.length - kept - 1)
    ) {
        kept++;
    }
    if (splitsPair(was, was.length - kept)) kept--;
    return { from, to: was.length - kept, text: now.slice(from, now.length - kept) };
}
