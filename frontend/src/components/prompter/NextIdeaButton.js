import { Button } from "../shared/Button.js";

/** Leads from the end of a take to the next idea of the same shoot, if there is one. */
export function NextIdeaButton({ idea, emphasised, onPress }) {
    if (!idea) return null;
    return (
        <Button
            variant={emphasised ? "filled" : "outlined"}
            icon="play-skip-forward"
            label={`Next: ${idea.title}`}
            onPress={onPress}
        />
    );
}
