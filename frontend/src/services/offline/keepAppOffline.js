import { Workbox } from "workbox-window";

/**
 * Keeps the web app and its data in the browser, and brings in new releases. A page that has been
 * used may hold unsaved text, so it is never reloaded: its update waits for the next opening.
 */
export function keepAppOffline() {
    // Browsers offer neither service workers nor storage control over plain http.
    if (__DEV__ || !window.isSecureContext) return;
    navigator.storage.persist();
    if (!navigator.serviceWorker) return;

    let used = false;
    for (const type of ["pointerdown", "keydown", "input"]) {
        window.addEventListener(type, () => (used = true), { capture: true, once: true });
    }

    const worker = new Workbox("/sw.js");
    worker.addEventListener("waiting", () => {
        if (!used) worker.messageSkipWaiting();
    });
    worker.addEventListener("controlling", ({ isUpdate, isExternal }) => {
        if ((isUpdate || isExternal) && !used) window.location.reload();
    });

    // With no network these fail, and the next opening tries again.
    const ignore = () => {};
    worker.register().catch(ignore);
    document.addEventListener("visibilitychange", () => {
        if (!document.hidden) worker.update().catch(ignore);
    });
}
