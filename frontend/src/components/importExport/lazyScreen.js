import { lazy, Suspense } from "react";
import { InnerScreen } from "../shared/InnerScreen.js";

/** One of screens.js, which loads with its parsers and zip library only when it is opened. */
export function lazyScreen(name, title) {
    const Screen = lazy(async () => ({ default: (await import("./screens.js"))[name] }));
    return function LazyScreen() {
        return (
            <Suspense fallback={<InnerScreen title={title} />}>
                <Screen />
            </Suspense>
        );
    };
}
