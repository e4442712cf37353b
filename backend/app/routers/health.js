import { z } from "zod";

export async function healthRouter(app, { health }) {
    const schema = {
        summary: "Check that the database answers and the disk has room",
        response: { 200: z.object({ status: z.literal("ok") }) },
    };
    app.get("/health", { config: { public: true }, schema }, health);
}
