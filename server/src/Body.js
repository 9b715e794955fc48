/** The bytes of a fetched response, after any decompression. It hangs up as soon as they pass `maxBytes`. */
export async function readBody(response, maxBytes) {
    const chunks = [];
    let size = 0;
    for await (const chunk of response.body ?? []) {
        size += chunk.length;
        if (size > maxBytes) {
            throw new Error(`the answer is larger than ${maxBytes / 1024} KB`);
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}
