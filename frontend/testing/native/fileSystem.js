import * as inMemory from "../../node_modules/expo-file-system/mocks/FileSystem.ts";

class UploadTask extends inMemory.FileSystemUploadTask {
    controller = new AbortController();

    async start(url, file, { httpMethod, uploadType, parameters, fieldName, headers }) {
        const bytes = new Blob([await file.bytes()]);
        const form = new FormData();
        Object.entries(parameters ?? {}).forEach(([name, value]) => form.append(name, value));
        form.append(fieldName, bytes, file.name);
        const reply = await fetch(url, {
            method: httpMethod,
            headers,
            body: uploadType === 1 ? form : bytes,
            signal: this.controller.signal,
        });
        return { status: reply.status, body: await reply.text() };
    }

    cancel() {
        this.controller.abort();
    }
}

/** The native half of expo-file-system: its makers' in-memory disk, with uploads really sent. */
export const fileSystem = { ...inMemory, __esModule: false, FileSystemUploadTask: UploadTask };
