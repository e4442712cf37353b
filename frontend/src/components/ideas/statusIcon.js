import Ionicons from "@expo/vector-icons/Ionicons";

/** The Ionicon for a status. One that another client named, and we lack, gets the plain tag. */
export const statusIcon = ({ icon }) =>
    Object.hasOwn(Ionicons.glyphMap, icon) ? icon : "pricetag";
