export const WORDS_PER_SECOND = 150 / 60;

// Scripts written without spaces go by characters. The rates are our own estimates.
const UNSPACED_SCRIPTS = [
    { perSecond: 4, letters: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u30FC]/gu },
    { perSecond: 12, letters: /(?!\p{P})[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu },
];
const EMOJI = /\d\uFE0F?\u20E3|\p{Extended_Pictographic}/gu;
// Most text has neither of those, and this finds that out several times faster.
const MAY_HOLD_EITHER = /[\u0E00-\u1DFF\u2030-\uFFFF]/;
const RUN_ON = /\.\.+|--+/g;
const WORD = /[\p{L}\p{N}][^\s—…，。、！？]*/gu;

/** The `words` and `characters` of something said, and the time that the characters take. */
export function countSpeech(text) {
    let rest = text.replace(RUN_ON, " ");
    let characters = 0;
    let characterSeconds = 0;
    if (MAY_HOLD_EITHER.test(rest)) {
        rest = rest.replace(EMOJI, " ");
        for (const { perSecond, letters } of UNSPACED_SCRIPTS) {
            const count = rest.match(letters)?.length ?? 0;
            characters += count;
            characterSeconds += count / perSecond;
            rest = rest.replace(letters, " ");
        }
    }
    return { words: rest.match(WORD)?.length ?? 0, characters, characterSeconds };
}

export const secondsOf = ({ words, characterSeconds }) =>
    words / WORDS_PER_SECOND + characterSeconds;
