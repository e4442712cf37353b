import { startTransition, useEffect, useState } from "react";
import { useAssignedCounts, useAssignedList } from "../../hooks/useAssigned.js";
import { useDrafts } from "../../hooks/useDrafts.js";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { FIRST_QUERY } from "../../hooks/useIdeaFilter.js";
import { useCategories, useStatuses } from "../../hooks/useLabels.js";
import { useStanding } from "../../hooks/useTeam.js";
import { useUpNextCounts } from "../../hooks/useUpNext.js";

// The reads that these start go on after they have gone, and the first tab finds their results.

function AskForIdeas({ onAsked }) {
    useIdeaCards(FIRST_QUERY);
    useIdeaCounts("stage");
    useUpNextCounts();
    useDrafts([]);
    useEffect(onAsked, [onAsked]);
    return null;
}

function AskForAssigned({ onAsked }) {
    useAssignedList(false);
    useAssignedCounts();
    useEffect(onAsked, [onAsked]);
    return null;
}

/** Holds its children back until labels and tabs are known, and draws them as the first tab is read. */
export function FirstReads({ children }) {
    const { tabSet } = useStanding();
    const isKnown = [tabSet !== undefined, useStatuses(), useCategories()].every(Boolean);
    const [step, setStep] = useState("asking");
    function draw() {
        setStep("drawing");
        // A transition leaves gaps, in which the reads make their trips to SQLite's thread.
        startTransition(() => setStep("drawn"));
    }
    if (step === "drawn") return children;
    const Ask = tabSet === "collaborator" ? AskForAssigned : AskForIdeas;
    return step === "asking" && isKnown && <Ask onAsked={draw} />;
}
