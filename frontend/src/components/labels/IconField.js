import { View } from "react-native";
import { ChoiceGrid } from "../shared/ChoiceGrid.js";
import { Icon } from "../shared/Icon.js";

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

const renderIcon = (icon, checked) => (
    <View
        className={`h-11 w-11 items-center justify-center rounded-full border ${checked ? "border-brand bg-brand" : "border-divider bg-raised"}`}
    >
        <Icon name={icon} size={20} tone={checked ? "onBrand" : "secondary"} />
    </View>
);

export function IconField({ value, onChange }) {
    return (
        <ChoiceGrid
            label="Icon"
            options={Object.entries(ICONS)}
            value={value}
            onChange={onChange}
            renderOption={renderIcon}
        />
    );
}
