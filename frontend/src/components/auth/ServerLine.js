import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { serverAddressSchema, serverName } from "../../../../domain/servers.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { SERVER_INFO } from "../../hooks/useServerInfo.js";
import { serverAddress } from "../../services/api/serverAddress";
import { chooseServer } from "../../services/auth/chooseServer.js";
import { Button } from "../shared/Button.js";
import { FormDialog } from "../shared/FormDialog.js";
import { FormField } from "../shared/FormField.js";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";

function ServerDialog({ address, onClose }) {
    const queries = useQueryClient();
    const request = useRequestForm({ address }, async (values) => {
        await chooseServer(values.address);
        queries.resetQueries({ queryKey: SERVER_INFO });
        onClose();
    });
    return (
        <FormDialog
            title="Your server"
            request={request}
            submitLabel="Use this server"
            onClose={onClose}
        >
            <FormField
                form={request.form}
                name="address"
                schema={serverAddressSchema}
                label="Server address"
                hint="The address that you open in a browser. Your password and scripts go there."
                placeholder="planner.example.com"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                selectTextOnFocus
                enterKeyHint="go"
                onSubmitEditing={request.submit}
            />
        </FormDialog>
    );
}

/** Shows the server that a phone signs in to, and changes it. A link's server is only `suggested`. */
export function ServerLine({ suggested }) {
    const [editing, setEditing] = useState(suggested ?? null);
    const address = serverAddress();
    const name = address && serverName(address);
    return (
        <View className="-my-2 flex-row items-center justify-center gap-2">
            <Icon name="server-outline" size={16} tone="muted" />
            <Text variant="supporting" className="shrink">
                {name ?? "No server yet"}
            </Text>
            <Button
                variant="text"
                label={name ? "Change server" : "Choose server"}
                onPress={() => setEditing(name ?? "")}
            />
            {editing !== null && (
                <ServerDialog address={editing} onClose={() => setEditing(null)} />
            )}
        </View>
    );
}
