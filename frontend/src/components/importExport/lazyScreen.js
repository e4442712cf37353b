import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { InnerScreen } from "../shared/InnerScreen.js";

/** One of screens.js, which loads with its parsers and zip library only when it is opened. */
export function lazyScreen(name, title) {
    const load = async () => (await import("./screens.js"))[name];
    return function LazyScreen() {
        // Suspense would keep its fallback up for 300 ms, however soon the code arrived.
        const { data: Screen } = useLocalQuery(["screen", name], [], load);
        return Screen ? <Screen /> : <InnerScreen title={title} />;
    };
}
