import path from 'node:path';

const FOLDER = '/media/herald/';

/** Our own pictures by theme, each as the image fields of a served story. A theme is a file's name. */
export function artByTheme(media) {
    return new Map(
        [...media]
            .filter(([imagePath]) => imagePath.startsWith(FOLDER))
            .map(([imagePath, { bytes, sha256 }]) => [
                path.parse(imagePath).name,
                { imagePath, imageBytes: bytes, imageSha256: sha256 }
            ])
    );
}
