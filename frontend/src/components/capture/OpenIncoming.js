import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { ideaFrom } from "../../../../domain/capture.js";
import { isBlank } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { noteCaptured } from "../../context/useCaptured.js";
import { dropIncoming, useIncoming } from "../../context/useIncoming.js";
import { useSession } from "../../hooks/useSession.js";
import { saveCapturedIdea } from "../../services/capture/capture.js";
import { newIdeaHref } from "../ideas/openIdea.js";

async function open(editors, { id, text, confirmed }) {
    if (isBlank(text)) {
        router.push(newIdeaHref());
    } else if (confirmed) {
        await saveCapturedIdea(editors, id, ideaFrom(text));
        noteCaptured(id);
        router.push(`/idea/${id}`);
    } else {
        return router.push(`/shared/${id}`);
    }
    dropIncoming(id);
}

/** Opens what another app sent, one share each time that the tabs come into view. */
export function OpenIncoming() {
    const { editors } = useSession();
    const opened = useRef(new Set());
    useFocusEffect(
        useCallback(() => {
            let busy = false;
            function openNext({ waiting }) {
                const share = waiting.find(({ id }) => !opened.current.has(id));
                if (busy || !share) return;
                busy = true;
                opened.current.add(share.id);
                attempt(() => open(editors, share));
            }
            openNext(useIncoming.getState());
            return useIncoming.subscribe(openNext);
        }, [editors]),
    );
    return null;
}
