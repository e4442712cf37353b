import { router } from "expo-router";
import { useState } from "react";
import { useToday } from "../../context/useToday.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { usePosts } from "../../hooks/usePosts.js";
import { openLink } from "../ideas/LinkRows.js";
import { Button } from "../shared/Button.js";
import { copyText } from "../shared/copyText.js";
import { IconButton } from "../shared/IconButton.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { TaskRow } from "../shared/TaskRow.js";
import { Text } from "../shared/Text.js";
import { TickButton } from "../shared/TickButton.js";
import { AddPostDialog } from "./AddPostDialog.js";
import { describePost } from "./describePost.js";
import { usePostTick } from "./usePostTick.js";

function PostRow({ post, publishDate, onToggle }) {
    const { id, platform, posted, caption, url } = post;
    const { text, tone } = describePost(post, { publishDate }, useToday());
    return (
        <TaskRow
            icon={posted ? "send" : "send-outline"}
            tone={posted ? "success" : "secondary"}
            title={platform}
            detail={text}
            detailTone={tone}
            onPress={() => router.navigate(`/post/${id}`)}
        >
            {Boolean(caption) && (
                <IconButton
                    icon="copy-outline"
                    label={`Copy caption: ${platform}`}
                    size={22}
                    onPress={() => copyText(caption, "Caption")}
                />
            )}
            {url && (
                <IconButton
                    icon="open-outline"
                    label={`Open link: ${platform}`}
                    size={22}
                    onPress={() => openLink(url)}
                />
            )}
            <TickButton
                label={`Posted: ${platform}`}
                checked={posted}
                onPress={() => onToggle(post)}
            />
        </TaskRow>
    );
}

/** Where an idea goes out, and what is still to post. `editor` is the idea's. */
export function PostList({ editor, ensureStored }) {
    const posts = usePosts(editor.id);
    const publishDate = useEditorValue(editor, "publishDate");
    const { toggle, dialog } = usePostTick();
    const [adding, setAdding] = useState(false);

    return (
        <Section
            title="Posts"
            actions={
                <Button
                    variant="text"
                    icon="add"
                    label="Add post"
                    className="-mr-2"
                    onPress={async () => setAdding(await ensureStored())}
                />
            }
        >
            {posts?.length === 0 && (
                <Text variant="supporting" tone="muted">
                    Going to several platforms? Add a post for each.
                </Text>
            )}
            {posts?.length > 0 && (
                <RowGroup>
                    {posts.map((post) => (
                        <PostRow
                            key={post.id}
                            post={post}
                            publishDate={publishDate}
                            onToggle={toggle}
                        />
                    ))}
                </RowGroup>
            )}
            {adding && posts && (
                <AddPostDialog ideaId={editor.id} posts={posts} onClose={() => setAdding(false)} />
            )}
            {dialog}
        </Section>
    );
}
