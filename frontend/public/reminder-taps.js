// Part of the service worker. A reminder's tag is the id of its to-do.
async function openTodo(id) {
    const pages = await self.clients.matchAll({ type: "window" });
    if (pages.length === 0) return self.clients.openWindow(`/todo/${id}`);
    // Only the tab that holds the database listens.
    for (const page of pages) page.postMessage({ tappedReminder: id });
    return pages[0].focus();
}

self.addEventListener("notificationclick", (event) => {
    event.notification.close();
    event.waitUntil(openTodo(event.notification.tag));
});
