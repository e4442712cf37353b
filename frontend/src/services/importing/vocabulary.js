import { FORMATS } from "../../../../domain/formats.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";

/** A name without its case, accents, emoji and punctuation: "🎬 Post_URL" is "post url". */
export const plainName = (name) =>
    name
        .slice(0, 200)
        .replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, "$1 $2")
        .normalize("NFKD")
        .replace(/\p{M}/gu, "")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim();

/** From { meaning: "a name, another" }, finds a name's { meaning, rank }; rank 0 is the surest. */
export function glossary(namesByMeaning) {
    const keyOf = (name) => plainName(name).replaceAll(" ", "");
    const entries = new Map(
        Object.entries(namesByMeaning).flatMap(([meaning, names]) =>
            names.split(",").map((name, rank) => [keyOf(name), { meaning, rank }]),
        ),
    );
    return (name) => entries.get(keyOf(name));
}

const stageNamed = glossary({
    idea: `${STAGE_NAMES.idea}, ideas, video ideas, content ideas, idea bank, ideation, new, inbox,
        backlog, brainstorm, not started, to do, planned, planning, someday, up next, next up, ideia, idee,
        pendiente`,
    scripting: `${STAGE_NAMES.scripting}, script, scripts, draft, drafts, drafting, writing, outline,
        research, researching, in progress, doing, wip, pre-production, borrador, rascunho, entwurf,
        brouillon, guion, roteiro, en progreso, en curso`,
    ready: `${STAGE_NAMES.ready}, ready, scripted, script ready, script done, approved, to film,
        to record, to shoot, ready to film, ready to shoot, filming, recording, shooting, production,
        in production, listo, por grabar`,
    recorded: `${STAGE_NAMES.recorded}, filmed, shot, to edit, ready to edit, grabado, gravado`,
    editing: `${STAGE_NAMES.editing}, edit, edited, in edit, in editing, post-production, review,
        in review, scheduled, ready to post, ready to publish, ready to upload, to post, to publish,
        edicion, editando, programado, agendado`,
    published: `${STAGE_NAMES.published}, posted, live, uploaded, released, done, complete, completed,
        publicado, publicada, postado, publie, veröffentlicht, pubblicato`,
});

/** The stage that a status value or a list's name means, or undefined. "2. Filmed" is "Filmed". */
export const guessStage = (value) =>
    stageNamed(value.replace(/^\W*\d+(?:[\s.):-]|\uFE0F?\u20E3)/, ""))?.meaning;

/** "short" is either of the two short formats, by the script's length. */
const formatNamed = glossary({
    s15_20: `${FORMATS.s15_20.name}, 15s, 20s, 15 seconds, 20 seconds`,
    s60: `${FORMATS.s60.name}, 60s, 1 minute, 1 min`,
    short: "short, shorts, short-form, short video, youtube short, youtube shorts, reel, reels, tiktok",
    youtube: `${FORMATS.youtube.name}, long, long-form, long video, youtube video`,
    carousel: `${FORMATS.carousel.name}, carrusel, carrossel`,
    story: `${FORMATS.story.name}, stories`,
    ad: `${FORMATS.ad.name}, ads, advert`,
    testimonial: FORMATS.testimonial.name,
    comparison: FORMATS.comparison.name,
});

export const guessFormat = (value) => formatNamed(value)?.meaning;
