import { NavigationContext } from "expo-router/react-navigation";
import { use, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { stackDialog } from "../../context/useOpenDialogs.js";
import { DialogCard } from "./DialogCard.js";
import { Layer } from "./Layer.js";
import { ScreenPortal } from "./ScreenPortal.js";

function OpenDialog({ onClose, ...props }) {
    const id = useId();
    const navigation = use(NavigationContext);
    useLayoutEffect(() => stackDialog(id), [id]);

    // A browser's Back button can leave the screen while its dialog is open.
    const onLeft = useEffectEvent(() => onClose());
    useEffect(() => navigation?.addListener("blur", () => onLeft()), [navigation]);

    return (
        <ScreenPortal>
            <Layer id={id}>
                <DialogCard onClose={() => onClose()} {...props} />
            </Layer>
        </ScreenPortal>
    );
}

/**
 * A centred dialog, which mounts nothing until it is `visible`. Escape, Android's back and a tap
 * outside call `onClose`.
 */
export function Dialog({ visible, ...props }) {
    return visible ? <OpenDialog {...props} /> : null;
}
