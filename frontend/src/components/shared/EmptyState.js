import { View } from "react-native";
import { Button } from "./Button.js";
import { IconBadge } from "./IconBadge.js";
import { Text } from "./Text.js";

/** Says why there is nothing here and what to do next; `action` holds a Button's props. */
export function EmptyState({ icon, tone, title, message, action, children }) {
    return (
        <View className="grow items-center justify-center gap-4 px-8 py-12">
            <IconBadge icon={icon} tone={tone} />
            {Boolean(title) && (
                <Text heading={2} variant="section" className="text-center">
                    {title}
                </Text>
            )}
            <Text tone="secondary" className="max-w-sm text-center">
                {message}
            </Text>
            {action && <Button className="min-w-40" {...action} />}
            {children}
        </View>
    );
}
