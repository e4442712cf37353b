import { EmptyState } from "../shared/EmptyState.js";
import { SearchableList } from "../shared/SearchableList.js";
import { IdeaCard } from "./IdeaCard.js";

/** Idea cards to search and tick. `empty` and `noMatch` are the messages for a list without any. */
export function IdeaPicker({ pickedIds, onPick, empty, noMatch, ...list }) {
    return (
        <SearchableList
            placeholder="Search titles, hooks and scripts"
            extraData={pickedIds}
            renderItem={(idea) => (
                <IdeaCard idea={idea} checked={pickedIds.includes(idea.id)} onPress={onPick} />
            )}
            empty={<EmptyState icon="bulb" message={empty} />}
            noMatch={noMatch}
            {...list}
        />
    );
}
