import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { ideaFrom } from "../../../../domain/capture.js";
import { fieldError } from "../../../../domain/records.js";
import { attempt } from "../../context/attempt.js";
import { useAuth } from "../../context/useAuth.js";
import { noteCaptured } from "../../context/useCaptured.js";
import { dropIncoming, useIncoming } from "../../context/useIncoming.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { useSession } from "../../hooks/useSession.js";
import { saveCapturedIdea } from "../../services/capture/capture.js";
import { Button } from "../shared/Button.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";
import { TextField } from "../shared/TextField.js";
import { LinkChips } from "./LinkChips.js";

const DISCARD = {
    title: "Discard this idea?",
    message: "It has not been saved.",
    confirmLabel: "Discard",
};

function SharedIdea({ share: { id, text } }) {
    const { editors } = useSession();
    const [texts, setTexts] = useState(() => ideaFrom(text));
    const error = fieldError("ideas", "title", texts.title);
    const field = (name) => ({
        multiline: true,
        value: texts[name],
        onChangeText: (value) => setTexts({ ...texts, [name]: value }),
    });

    // A session that ends here leaves the share waiting for the next sign-in.
    useEffect(() => () => void (useAuth.getState().phase === "signedIn" && dropIncoming(id)), [id]);

    async function save() {
        await saveCapturedIdea(editors, id, texts);
        dropIncoming(id);
        noteCaptured(id);
        router.replace(`/idea/${id}`);
    }

    return (
        <InnerScreen
            scroll
            title="New idea"
            onBack={async () => (await confirmDelete(DISCARD)) && goBack()}
            footer={
                <Button label="Save idea" disabled={Boolean(error)} onPress={() => attempt(save)} />
            }
        >
            <Text variant="supporting" tone="muted">
                Shared with this app. Nothing is kept until you save it.
            </Text>
            <View className="-mt-2">
                <TextField {...field("title")} label="Title" plain="title" error={error} />
                <TextField {...field("description")} label="Description" plain="body" />
                <LinkChips text={texts.description} />
            </View>
        </InnerScreen>
    );
}

/** Text that came in a link. Any page can make one, so it becomes an idea only on a tap. */
export function SharedScreen() {
    const { id } = useLocalSearchParams();
    const [share] = useState(() => useIncoming.getState().waiting.find((other) => other.id === id));
    return share ? <SharedIdea share={share} /> : <Redirect href="/" />;
}
