import { View } from "react-native";
import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

/** Each Ionicon on offer, with its spoken name. The built-ins' own are here, to go back to. */
const ICONS = {
    pricetag: "Tag",
    cash: "Money",
    film: "Film",
    flame: "Flame",
    flag: "Flag",
    heart: "Heart",
    time: "Clock",
    mic: "Microphone",
    "musical-notes": "Music",
    people: "People",
    rocket: "Rocket",
    repeat: "Repeat",
    "alert-circle": "Alert",
    cut: "Scissors",
    star: "Star",
    create: "Pencil",
    videocam: "Camera",
    megaphone: "Megaphone",
};

export function IconField({ value, onChange }) {
    return (
        <View className="gap-2">
            <Text aria-hidden variant="supporting">
                Icon
            </Text>
            <View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap gap-y-2">
                {Object.entries(ICONS).map(([icon, name]) => {
                    const checked = icon === value;
                    return (
                        <Touchable
                            key={icon}
                            role="radio"
                            aria-label={name}
                            aria-checked={checked}
                            onPress={() => onChange(icon)}
                            className="w-[16.66%] items-center rounded-full"
                        >
                            <View
                                className={`h-11 w-11 items-center justify-center rounded-full border ${checked ? "border-brand bg-brand" : "border-divider bg-raised"}`}
                            >
                                <Icon
                                    name={icon}
                                    size={20}
                                    tone={checked ? "onBrand" : "secondary"}
                                />
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
