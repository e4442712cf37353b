import { opensInBrowser } from "../../../../domain/files.js";

const follow = (link) => Object.assign(document.createElement("a"), link).click();

/** How a held file can leave the app. The browser's own viewer shows images and PDFs. */
export function waysToOpen(file) {
    const open = {
        label: "Open",
        icon: "open-outline",
        run: (href) => follow({ href, target: "_blank", rel: "noopener" }),
    };
    const download = {
        label: "Download",
        icon: "download-outline",
        run: (href) => follow({ href, download: file.fileName || file.title }),
    };
    return opensInBrowser(file) ? [open, download] : [download];
}
