const EVENTS = ["pagehide", "visibilitychange"];

/**
 * Saves the last keystrokes as the page hides. A database write may not finish before the page
 * closes, so they also go to localStorage, which the next start picks up.
 */
export async function protectLastWords(editors, userId) {
    const key = `unsaved:${userId}`;

    function noteUnsavedWork() {
        const work = editors.unsavedWork();
        if (work.length > 0) localStorage.setItem(key, JSON.stringify(work));
        else localStorage.removeItem(key);
    }
    function save() {
        editors.flushAll().then(noteUnsavedWork);
        noteUnsavedWork();
    }

    await editors.rescue(JSON.parse(localStorage.getItem(key)) ?? []);
    noteUnsavedWork();
    EVENTS.forEach((event) => window.addEventListener(event, save));
    return () => {
        EVENTS.forEach((event) => window.removeEventListener(event, save));
        // A session ends with its text saved or given up, and signing out must leave none behind.
        localStorage.removeItem(key);
    };
}
