import { ColorField } from "../shared/ColorField.js";
import { IconField } from "./IconField.js";

/** A label's colour and, for a status, its icon. `onChange` gets the field that changed. */
export function LookFields({ kind, label, onChange, colorRef, onInvalidColor }) {
    return (
        <>
            <ColorField
                ref={colorRef}
                value={label.color}
                onChange={(color) => onChange({ color })}
                onInvalid={onInvalidColor}
            />
            {kind.choosesIcon && (
                <IconField value={kind.iconOf(label)} onChange={(icon) => onChange({ icon })} />
            )}
        </>
    );
}
