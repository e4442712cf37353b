<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content="#F5F5F5" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <script>
            // Paints the saved theme before the app's script has loaded.
            {
                let theme;
                try {
                    theme = JSON.parse(localStorage.getItem("preferences")).state.theme;
                } catch {
                    // Nothing readable is saved, so the system decides.
                }
                const dark =
                    theme === "dark" ||
                    (theme !== "light" && matchMedia("(prefers-color-scheme: dark)").matches);
                const canvas = dark ? "#000000" : "#F5F5F5";
                document.documentElement.style.backgroundColor = canvas;
                document.documentElement.style.colorScheme = dark ? "dark" : "light";
                document.querySelector('meta[name="theme-color"]').content = canvas;
            }
        </script>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            :focus-visible {
                outline: 2px solid rgb(var(--accent));
                outline-offset: -2px;
            }
            /* A phone breaks a word that is too long. Centred text would grow past both edges. */
            .text-center {
                overflow-wrap: anywhere !important;
            }
            /* The router takes a covered screen out of the layout, and its lists lose their place. */
            [aria-hidden="true"][style*="display: none"] {
                display: flex !important;
                visibility: hidden;
            }
        </style>
    </head>
    <body>
        <noscript>Video Script Planner needs JavaScript. Switch it on, then reload.</noscript>
        <main id="root"></main>
    </body>
</html>
